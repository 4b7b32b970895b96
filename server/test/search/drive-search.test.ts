import type { TestMember } from "../support/members.ts";

import { expect, test } from "vitest";

import { addFile, addFolder, listNames, shareItem } from "../support/drive.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createTree() {
    const anna = await createMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    const folderId = await addFolder(anna, "Ward 4");
    const subfolderId = await addFolder(anna, "Rotas", folderId);
    const { id: fileId } = await addFile(anna, "Rota.pdf", subfolderId);
    return { anna, fileId, folderId, marek, subfolderId };
}

function searchNames(member: TestMember, query = "rota"): Promise<string[]> {
    return listNames(member, "/search/drive", { limit: 1, query }).then((names) => names.sort());
}

async function moveItem({ http }: TestMember, itemId: string, parentId: string | null) {
    await http.put(`/drive/items/${itemId}/parent`).send({ parentId }).expect(204);
}

function listScopeIds(recordId: string) {
    return server.context.database
        .selectFrom("searchEntries")
        .select("scopeId")
        .where("recordId", "=", recordId)
        .execute();
}

test("finds a shared file under its new name", async () => {
    const { anna, fileId, marek } = await createTree();
    await shareItem(anna, fileId, marek);

    await anna.http.put(`/drive/items/${fileId}/name`).send({ name: "Shifts.pdf" }).expect(204);

    expect(await searchNames(marek, "shifts")).toEqual(["Shifts.pdf"]);
});

test("finds a folder and its content through its second share", async () => {
    const { anna, marek, subfolderId } = await createTree();
    await shareItem(anna, subfolderId, await createMember(server, { orgId: anna.orgId }));

    await shareItem(anna, subfolderId, marek);

    expect(await searchNames(marek)).toEqual(["Rota.pdf", "Rotas"]);
});

test("finds an item once although several shares cover it", async () => {
    const { anna, fileId, folderId, marek, subfolderId } = await createTree();

    for (const itemId of [fileId, folderId, subfolderId]) {
        await shareItem(anna, itemId, marek);
    }

    expect(await searchNames(marek)).toEqual(["Rota.pdf", "Rotas"]);
});

test("finds the content of a folder that was moved into a shared one", async () => {
    const { anna, folderId, marek } = await createTree();
    const sharedFolderId = await addFolder(anna, "Team");
    await shareItem(anna, sharedFolderId, marek);

    await moveItem(anna, folderId, sharedFolderId);

    expect(await searchNames(marek)).toEqual(["Rota.pdf", "Rotas"]);
});

test("removes the scope of a shared folder from the items that leave it", async () => {
    const { anna, fileId, folderId, marek, subfolderId } = await createTree();
    await shareItem(anna, folderId, marek);

    await moveItem(anna, subfolderId, null);

    expect(await listScopeIds(fileId)).toEqual([{ scopeId: anna.id }]);
});

test("removes the scope of a folder that loses its last share", async () => {
    const { anna, fileId, folderId, marek } = await createTree();
    await shareItem(anna, folderId, marek);

    await anna.http.delete(`/drive/items/${folderId}/shares/${marek.id}`).expect(204);

    expect(await listScopeIds(fileId)).toEqual([{ scopeId: anna.id }]);
});
