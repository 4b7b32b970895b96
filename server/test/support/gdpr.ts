import type { DevServer } from "../../dev/dev-server.ts";
import type { TestMember } from "./members.ts";

import { strFromU8, unzipSync } from "fflate";
import { expect, vi } from "vitest";

import { createMember } from "./members.ts";

const JOB_TIMEOUT_MS = 50_000;

/** Returns the archive's download path and the text of each of its files. */
export async function exportData({ http }: TestMember) {
    const fetchExport = async () => (await http.get("/me/export").expect(200)).body.latestExport;
    await http.post("/me/export").expect(200);
    await expect.poll(fetchExport).toMatchObject({ progressPercent: 100, status: "ready" });
    const downloadPath = `/files/${String((await fetchExport()).archive.id)}`;
    const { body } = await http.get(downloadPath).expect(200);
    const textsByPath = new Map(
        Object.entries(unzipSync(body)).map(([path, bytes]) => [path, strFromU8(bytes)]),
    );
    return {
        downloadPath,
        textsByPath,
        /** Joins the files whose path starts with `pathPrefix`. */
        readText: (pathPrefix = "") =>
            [...textsByPath]
                .flatMap(([path, text]) => (path.startsWith(pathPrefix) ? text : []))
                .join("\n"),
    };
}

/** Returns the admin who deactivated `member`. */
export async function deactivateMember(
    server: DevServer,
    { id, orgId }: TestMember,
): Promise<TestMember> {
    const admin = await createMember(server, { orgId, role: "admin" });
    await admin.http.post(`/members/${id}/deactivate`).expect(204);
    return admin;
}

/** Waits for the job, and returns the admin who erased `member`. */
export async function eraseMember(
    server: DevServer,
    member: TestMember,
    heir?: TestMember,
): Promise<TestMember> {
    const admin = await deactivateMember(server, member);
    const path = `/members/${member.id}/erasure`;
    await admin.http
        .post(path)
        .send({ heirId: (heir ?? admin).id })
        .expect(204);
    await vi.waitUntil(async () => (await admin.http.get(path)).body.completedAt, JOB_TIMEOUT_MS);
    return admin;
}
