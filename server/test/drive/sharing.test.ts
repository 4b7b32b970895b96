import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { addFile, addFolder, listNames, shareItem, trashItem } from "../support/drive.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Anna has Private/Ward 4/Report.pdf, and shares Ward 4 with Marek. */
async function shareFolder(access: "edit" | "view") {
    const anna = await createMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    const folderId = await addFolder(anna, "Ward 4", await addFolder(anna, "Private"));
    const addedFile = await addFile(anna, "Report.pdf", folderId);
    await shareItem(anna, folderId, marek, access);
    return {
        ...addedFile,
        anna,
        folderId,
        marek,
        sharePath: `/drive/items/${folderId}/shares/${marek.id}`,
    };
}

async function listFileActions(orgId: string): Promise<string[]> {
    const entries = await server.context.database
        .selectFrom("auditEntries")
        .select("action")
        .where("orgId", "=", orgId)
        .orderBy("sequenceNumber")
        .execute();
    return entries.map(({ action }) => action).filter((action) => action.startsWith("file."));
}

test("lets a member download a file in a shared folder", async () => {
    const { downloadPath, marek } = await shareFolder("view");

    expect(String((await marek.http.get(downloadPath)).body)).toBe("content");
});

test("lists shared items newest first across pages", async () => {
    const { anna, id, marek } = await shareFolder("view");
    await shareItem(anna, id, marek);

    expect(await listNames(marek, "/drive/views/shared", { limit: 1 })).toEqual([
        "Report.pdf",
        "Ward 4",
    ]);
});

test("omits the folders above the shared one", async () => {
    const { id, marek } = await shareFolder("view");

    expect((await marek.http.get(`/drive/items/${id}`)).body.ancestors).toMatchObject([
        { name: "Ward 4" },
    ]);
});

test("finds only the shared items of another drive", async () => {
    const { anna, marek } = await shareFolder("view");
    await addFile(anna, "Report on Marek.pdf");

    expect(await listNames(marek, "/search/drive", { query: "report" })).toEqual(["Report.pdf"]);
});

test("refuses every change with view access", async () => {
    const { file, folderId, id, marek } = await shareFolder("view");

    const responses = await Promise.all([
        marek.http
            .post("/drive/folders")
            .send({ id: randomUUID(), name: "New", parentId: folderId }),
        marek.http.put(`/drive/items/${id}/name`).send({ name: "New" }),
        marek.http.put(`/drive/items/${id}/content`).send({ file, operationId: randomUUID() }),
        marek.http.put(`/drive/items/${id}/parent`).send({ parentId: null }),
        marek.http.post(`/drive/items/${id}/trash`),
    ]);

    expect(new Set(responses.map((response) => response.body.code))).toEqual(
        new Set(["forbidden"]),
    );
});

test("does not let an editor share, take or trash what was shared", async () => {
    const { anna, folderId, id, marek } = await shareFolder("edit");

    const responses = await Promise.all([
        marek.http.post(`/drive/items/${id}/shares`).send({ access: "view", userIds: [anna.id] }),
        marek.http.put(`/drive/items/${id}/parent`).send({ parentId: null }),
        marek.http.post(`/drive/items/${folderId}/trash`),
    ]);

    expect(new Set(responses.map((response) => response.body.code))).toEqual(
        new Set(["forbidden"]),
    );
});

test("applies the stronger of an own and an inherited share", async () => {
    const { anna, id, marek } = await shareFolder("edit");

    await shareItem(anna, id, marek, "view");

    expect((await marek.http.get(`/drive/items/${id}`)).body.item.canEdit).toBe(true);
});

test("pages through a member's own trash and what they trashed elsewhere, newest first", async () => {
    const { id, marek } = await shareFolder("edit");

    for (const itemId of [await addFolder(marek, "First"), id, await addFolder(marek, "Last")]) {
        server.clock.advance(1000);
        await trashItem(marek, itemId);
    }

    expect(await listNames(marek, "/drive/views/trash", { limit: 1 })).toEqual([
        "Last",
        "Report.pdf",
        "First",
    ]);
});

test("keeps a file in its owner's trash when an editor empties theirs", async () => {
    const { anna, id, marek } = await shareFolder("edit");
    await trashItem(marek, id);

    await marek.http.delete("/drive/trash");

    expect(await listNames(marek, "/drive/views/trash")).toEqual([]);
    expect(await listNames(anna, "/drive/views/trash")).toEqual(["Report.pdf"]);
});

test("hands a folder to the owner of the drive that it moves into", async () => {
    const { anna, folderId, marek } = await shareFolder("edit");
    const ownFolderId = await addFolder(marek, "Notes");
    await addFile(marek, "Sepsis.pdf", ownFolderId);

    await marek.http.put(`/drive/items/${ownFolderId}/parent`).send({ parentId: folderId });

    expect(await listNames(anna, "/search/drive", { query: "sepsis" })).toEqual(["Sepsis.pdf"]);
});

test("ends all access on revocation, also to the member's own uploads", async () => {
    const { anna, folderId, id, marek, sharePath } = await shareFolder("edit");
    const { downloadPath } = await addFile(marek, "Rota.xlsx", folderId);
    await trashItem(marek, id);

    await anna.http.delete(sharePath).expect(204);

    expect((await marek.http.get(downloadPath)).status).toBe(404);
    const lists = await Promise.all(
        ["shared", "recent", "trash"].map((view) => listNames(marek, `/drive/views/${view}`)),
    );
    expect(lists.flat()).toEqual([]);
});

test("audits a share, a change of access and a revocation", async () => {
    const { anna, folderId, marek, sharePath } = await shareFolder("view");

    await shareItem(anna, folderId, marek, "edit");
    await anna.http.delete(sharePath);

    expect(await listFileActions(anna.orgId)).toEqual(["file.share", "file.share", "file.unshare"]);
});

test("audits the ranges of one download once, wherever they start", async () => {
    const { downloadPath, marek } = await shareFolder("view");

    await marek.http.get(downloadPath).set("Range", "bytes=1-");
    await marek.http.get(downloadPath).set("Range", "bytes=2-3");

    expect(await listFileActions(marek.orgId)).toEqual(["file.share", "file.download"]);
});

test("refuses a folder whose id would expose a member's top level", async () => {
    const { anna, marek } = await shareFolder("view");

    const response = await marek.http
        .post("/drive/folders")
        .send({ id: anna.id, name: "New", parentId: null });

    expect(response.body.code).toBe("id_conflict");
});
