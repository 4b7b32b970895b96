import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { cleanUpFiles } from "../../src/modules/files/clean-up.ts";
import { findFile } from "../../src/modules/files/repository.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { addFile, addFolder, listNames, trashItem } from "../support/drive.ts";
import { startUpload, uploadFile } from "../support/files.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("names", () => {
    test("round-trip unchanged", async () => {
        const anna = await createMember(server);
        const names = [
            "Αναφορά.pdf",
            "Отчёт.pdf",
            "a b.docx",
            "a%20b.docx",
            "50% #1.pdf",
            "語".repeat(255),
            "😀".repeat(255),
        ];

        await Promise.all(names.map((name) => addFile(anna, name)));

        expect(new Set(await listNames(anna))).toEqual(new Set(names));
    });

    test("get a number when uploads clash", async () => {
        const anna = await createMember(server);

        await Promise.all([addFile(anna, "Rota.xlsx"), addFile(anna, "Rota.xlsx")]);
        await addFile(anna, "ROTA.xlsx");

        expect(await listNames(anna)).toEqual(["Rota (2).xlsx", "ROTA (3).xlsx", "Rota.xlsx"]);
    });

    test("get consecutive numbers when many uploads clash", async () => {
        const anna = await createMember(server);
        const copyNames = [2, 3, 4, 5, 6, 7].map((copyNumber) => `Scan (${copyNumber}).pdf`);

        await Promise.all(Array.from({ length: 7 }, () => addFile(anna, "Scan.pdf")));

        expect(await listNames(anna)).toEqual([...copyNames, "Scan.pdf"]);
    });

    test("stay within the limit when they get a number", async () => {
        const anna = await createMember(server);
        await addFile(anna, `${"ü".repeat(251)}.pdf`);

        await addFile(anna, `${"ü".repeat(251)}.pdf`);

        expect(await listNames(anna)).toContain(`${"ü".repeat(247)} (2).pdf`);
    });

    test("cannot be changed to that of another item", async () => {
        const anna = await createMember(server);
        await addFolder(anna, "Büro");
        const id = await addFolder(anna, "Ward");

        const response = await anna.http
            .put(`/drive/items/${id}/name`)
            .send({ name: " bu\u0308ro " });

        expect(response.body.code).toBe("name_taken");
    });

    test("are found by their new words after a rename", async () => {
        const anna = await createMember(server);
        const { id } = await addFile(anna, "Draft.pdf");

        await anna.http.put(`/drive/items/${id}/name`).send({ name: "Qualität 2026.pdf" });

        expect(await listNames(anna, "/search/drive", { query: "qualitat" })).toEqual([
            "Qualität 2026.pdf",
        ]);
        expect(await listNames(anna, "/search/drive", { query: "draft" })).toEqual([]);
    });

    test("and content appear in neither the database nor the storage", async () => {
        const anna = await createMember(server);
        const secrets = ["Oncologyfolder", "Biopsyresult", "Confidentialcontent"] as const;
        await addFile(anna, secrets[1], await addFolder(anna, secrets[0]), secrets[2]);

        const entries = await readdir(server.context.config.STORAGE_DIRECTORY, {
            recursive: true,
            withFileTypes: true,
        });
        const objectPaths = entries
            .filter((entry) => entry.isFile())
            .map((entry) => path.join(entry.parentPath, entry.name));
        const objects = await Promise.all(
            objectPaths.map((objectPath) => readFile(objectPath, "latin1")),
        );

        expect(objects).not.toEqual([]);
        expect([...objectPaths, ...objects].join()).not.toMatch(new RegExp(secrets.join("|")));
        expect(await findTextsInDump(server, [...secrets])).toEqual([]);
    });
});

describe("sorting", async () => {
    const anna = await createMember(server);
    await addFile(anna, "scan 10", null, "1");
    await addFolder(anna, "Zeta");
    await addFile(anna, "Ärzte", null, "333");
    await addFile(anna, "Scan 2", null, "22");
    await addFolder(anna, "beta");

    test.each([
        ["name", "asc", ["beta", "Zeta", "Ärzte", "Scan 2", "scan 10"]],
        ["name", "desc", ["Zeta", "beta", "scan 10", "Scan 2", "Ärzte"]],
        ["modified", "desc", ["beta", "Zeta", "Scan 2", "Ärzte", "scan 10"]],
        ["size", "asc", ["beta", "Zeta", "scan 10", "Scan 2", "Ärzte"]],
    ])("orders pages by %s %s, folders first", async (sort, direction, expectedNames) => {
        expect(await listNames(anna, "/drive/items", { direction, limit: 1, sort })).toEqual(
            expectedNames,
        );
    });

    test.each(["ascending", "descending"])(
        "stays correct after many %s insertions between two names",
        async (order) => {
            const marek = await createMember(server);
            const middleNames = Array.from({ length: 60 }, (_, index) => `m${index}`);
            const insertedNames = order === "ascending" ? middleNames : middleNames.toReversed();

            for (const name of ["a", "z", ...insertedNames]) {
                await addFolder(marek, name);
            }

            expect(await listNames(marek)).toEqual(["a", ...middleNames, "z"]);
        },
    );
});

describe("content", () => {
    test("is not listed while its upload is incomplete", async () => {
        const anna = await createMember(server);

        const response = await anna.http
            .post("/drive/files")
            .send({ file: await startUpload(anna, 5), id: randomUUID(), parentId: null });

        expect(response.body.code).toBe("upload_incomplete");
        expect(await listNames(anna)).toEqual([]);
    });

    test("is added once by a repeated request", async () => {
        const anna = await createMember(server);
        const { file, id } = await addFile(anna);

        await anna.http.post("/drive/files").send({ file, id, parentId: null }).expect(204);

        expect(await listNames(anna)).toEqual(["Report.pdf"]);
    });

    test("is replaced under the same name, with the new extension", async () => {
        const anna = await createMember(server);
        const { downloadPath, id } = await addFile(anna, "Report.docx");
        const file = await uploadFile(anna, "final", "export.pdf");

        await anna.http.put(`/drive/items/${id}/content`).send({ file, operationId: randomUUID() });

        expect((await anna.http.get(`/drive/items/${id}`)).body.item.file).toEqual({
            ...file,
            name: "Report.pdf",
        });
        expect((await anna.http.get(downloadPath)).status).toBe(404);
    });
});

describe("moving", () => {
    test("takes a folder's content along", async () => {
        const anna = await createMember(server);
        const folderId = await addFolder(anna, "Protocols", await addFolder(anna, "Old"));
        const { id } = await addFile(anna, "Sepsis.pdf", folderId);

        await anna.http
            .put(`/drive/items/${folderId}/parent`)
            .send({ parentId: await addFolder(anna, "New") });

        expect((await anna.http.get(`/drive/items/${id}`)).body.ancestors).toMatchObject([
            { name: "New" },
            { name: "Protocols" },
        ]);
    });

    test("refuses one of two moves that together would form a cycle", async () => {
        const anna = await createMember(server);
        const [firstId, secondId] = [await addFolder(anna, "A"), await addFolder(anna, "B")];

        const responses = await Promise.all([
            anna.http.put(`/drive/items/${firstId}/parent`).send({ parentId: secondId }),
            anna.http.put(`/drive/items/${secondId}/parent`).send({ parentId: firstId }),
        ]);

        expect(responses.map((response) => response.body.code).sort()).toEqual([
            "move_into_itself",
            undefined,
        ]);
    });
});

describe("trash", () => {
    async function trashFolder() {
        const anna = await createMember(server);
        const folderId = await addFolder(anna);
        const addedFile = await addFile(anna, "Report.pdf", folderId);
        await trashItem(anna, folderId);
        return { ...addedFile, anna, folderId };
    }

    test("hides a folder's content from downloads, search and recent files", async () => {
        const { anna, downloadPath } = await trashFolder();

        expect((await anna.http.get(downloadPath)).status).toBe(404);
        expect(await listNames(anna, "/search/drive", { query: "report" })).toEqual([]);
        expect(await listNames(anna, "/drive/views/recent")).toEqual([]);
    });

    test("restores beside an item that took the name", async () => {
        const { anna, folderId } = await trashFolder();
        await addFolder(anna);

        await anna.http.post(`/drive/items/${folderId}/restore`);

        expect(await listNames(anna)).toEqual(["Ward 4", "Ward 4 (2)"]);
    });

    test("restores to the top level while the item's folder is trashed", async () => {
        const anna = await createMember(server);
        const folderId = await addFolder(anna);
        const { id } = await addFile(anna, "Report.pdf", folderId);
        await trashItem(anna, id);
        await trashItem(anna, folderId);

        await anna.http.post(`/drive/items/${id}/restore`);

        expect(await listNames(anna)).toEqual(["Report.pdf"]);
    });

    test("releases the stored files when it is emptied", async () => {
        const { anna, file } = await trashFolder();

        await anna.http.delete("/drive/trash").expect(204);
        await cleanUpFiles(server.context);

        expect(await findFile(server.context.database, anna.orgId, file.id)).toBeUndefined();
    });
});
