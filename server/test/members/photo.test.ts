import { expect, test } from "vitest";

import { createAdminAndMember } from "../support/accounts.ts";
import { uploadFile } from "../support/files.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createMemberWithPhoto() {
    const { admin: colleague, member } = await createAdminAndMember(server);
    const photo = await uploadFile(member);
    await member.http.put("/me/photo").send({ photo }).expect(204);
    return { colleague, member, photo };
}

test("lists a new photo as the latest directory change", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const photo = await uploadFile(admin);

    await admin.http.put("/me/photo").send({ photo }).expect(204);

    const { items } = (await member.http.get("/members")).body;
    expect(items.at(-1)).toMatchObject({ id: admin.id, photoFileId: photo.id });
});

test("lets only the member's org download the photo", async () => {
    const { colleague, photo } = await createMemberWithPhoto();
    const outsider = await createMember(server);

    expect((await colleague.http.get(`/files/${photo.id}`)).status).toBe(200);
    expect((await outsider.http.get(`/files/${photo.id}`)).status).toBe(404);
});

test("refuses the download of a removed photo", async () => {
    const { colleague, member, photo } = await createMemberWithPhoto();

    await member.http.put("/me/photo").send({ photo: null }).expect(204);

    expect((await colleague.http.get(`/files/${photo.id}`)).status).toBe(404);
});
