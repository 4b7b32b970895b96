import type { TestMember } from "../../support/members.ts";
import type {
    AuthorizationCases,
    OperationInput,
    ProtectedCase,
    Scenario,
} from "../authorization-case.ts";

import { randomUUID } from "node:crypto";

import { addFile, addFolder, trashItem } from "../../support/drive.ts";
import { uploadFile } from "../../support/files.ts";
import { createMember } from "../../support/members.ts";

/** A case whose `id` parameter is a folder that only the owner can see. */
function defineFolderCase(
    arrange?: (folderId: string, scenario: Scenario) => OperationInput | Promise<OperationInput>,
): ProtectedCase {
    return {
        async arrange(scenario) {
            const id = await addFolder(scenario.owner);
            return { params: { id }, ...(await arrange?.(id, scenario)) };
        },
        nonMember: "not_found",
        otherOrg: "not_found",
    };
}

function defineListCase(input: OperationInput): ProtectedCase {
    return {
        arrange: async ({ owner }) => ({ ...input, privateValues: [(await addFile(owner)).id] }),
        nonMember: "filtered",
        otherOrg: "filtered",
    };
}

async function arrangeTrash(
    folderId: string,
    { owner }: { owner: TestMember },
): Promise<OperationInput> {
    await trashItem(owner, folderId);
    return {};
}

export const driveCases: AuthorizationCases = {
    listDriveFolder: defineFolderCase((folderId) => ({ query: { folderId } })),
    getDriveItem: defineFolderCase(),
    listDriveView: defineListCase({ params: { view: "recent" } }),
    searchDrive: defineListCase({ query: { query: "report" } }),
    createDriveFolder: defineFolderCase((parentId) => ({
        body: { id: randomUUID(), name: "Protocols", parentId },
    })),
    createDriveFile: defineFolderCase(async (parentId, { owner }) => ({
        body: { file: await uploadFile(owner), id: randomUUID(), parentId },
    })),
    replaceDriveFile: defineFolderCase(async (folderId, { owner }) => ({
        body: { file: await uploadFile(owner), operationId: randomUUID() },
        params: { id: (await addFile(owner, "Report.pdf", folderId)).id },
    })),
    renameDriveItem: defineFolderCase(() => ({ body: { name: "Ward 5" } })),
    moveDriveItem: defineFolderCase(() => ({ body: { parentId: null } })),
    trashDriveItem: defineFolderCase(),
    restoreDriveItem: defineFolderCase(arrangeTrash),
    deleteDriveItem: defineFolderCase(arrangeTrash),
    emptyDriveTrash: { arrange: () => ({}), nonMember: "allowed", otherOrg: "allowed" },
    listDriveShares: defineFolderCase(),
    shareDriveItem: defineFolderCase(async (_folderId, { owner, server }) => ({
        body: {
            access: "view",
            userIds: [(await createMember(server, { orgId: owner.orgId })).id],
        },
    })),
    revokeDriveShare: defineFolderCase((id) => ({ params: { id, userId: randomUUID() } })),
};
