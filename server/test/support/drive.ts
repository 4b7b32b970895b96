import type { DriveItem } from "../../src/modules/drive/schemas.ts";
import type { TestMember } from "./members.ts";

import { randomUUID } from "node:crypto";

import { uploadFile } from "./files.ts";

/** Returns the folder's id. */
export async function addFolder(
    member: TestMember,
    name = "Ward 4",
    parentId: string | null = null,
): Promise<string> {
    const id = randomUUID();
    await member.http.post("/drive/folders").send({ id, name, parentId }).expect(204);
    return id;
}

export async function addFile(
    member: TestMember,
    name = "Report.pdf",
    parentId: string | null = null,
    content = "content",
) {
    const id = randomUUID();
    const file = await uploadFile(member, content, name);
    await member.http.post("/drive/files").send({ file, id, parentId }).expect(204);
    return { downloadPath: `/files/${file.id}`, file, id };
}

export async function shareItem(
    owner: TestMember,
    itemId: string,
    member: TestMember,
    access = "view",
): Promise<void> {
    await owner.http
        .post(`/drive/items/${itemId}/shares`)
        .send({ access, userIds: [member.id] })
        .expect(204);
}

export async function trashItem(member: TestMember, itemId: string): Promise<void> {
    await member.http.post(`/drive/items/${itemId}/trash`).expect(204);
}

/** Follows `nextCursor` to the end of the list. */
export async function listNames(
    member: TestMember,
    path = "/drive/items",
    query: object = {},
): Promise<string[]> {
    const { body } = await member.http.get(path).query(query).expect(200);
    const names: string[] = body.items.map((item: DriveItem) => item.name);
    return body.nextCursor === null
        ? names
        : [...names, ...(await listNames(member, path, { ...query, cursor: body.nextCursor }))];
}
