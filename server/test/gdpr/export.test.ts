import { buffer } from "node:stream/consumers";

import { unzipSync } from "fflate";
import ICAL from "ical.js";
import PostalMime from "postal-mime";
import { expect, test } from "vitest";

import { backdateContext } from "../../dev/seed/seeded-org.ts";
import { DAY_MS } from "../../src/clock.ts";
import { createArchive } from "../../src/modules/gdpr/archive.ts";
import { deleteExpiredExports } from "../../src/modules/gdpr/exports.ts";
import { createAdminAndMember, listAuditActions } from "../support/accounts.ts";
import { createEvent } from "../support/calendar.ts";
import { createChat, sendMessage } from "../support/chat.ts";
import { addFile, addFolder, shareItem } from "../support/drive.ts";
import { exportData } from "../support/gdpr.ts";
import { receiveMail } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { createTask } from "../support/tasks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

test("omits what colleagues wrote", async () => {
    const { anna, channelId, marek } = await createChat(server);
    await sendMessage(anna, { body: "by anna", channelId });
    await sendMessage(marek, { body: "by marek", channelId });
    await shareItem(marek, (await addFile(marek, "Rota.txt", null, "by marek")).id, anna);
    await createTask(marek, { title: "by marek" });

    const { readText } = await exportData(anna);

    expect(readText().match(/by (anna|marek)/g)).toEqual(["by anna"]);
});

test("keeps the folders of Drive", async () => {
    const member = await createMember(server);
    await addFile(member, "Übergabe.txt", await addFolder(member, "Ward 4"), "Bed 12");

    const { textsByPath } = await exportData(member);

    expect(textsByPath.get("drive/my-files/Ward 4/Übergabe.txt")).toBe("Bed 12");
});

test("writes mail as .eml with its attachments", async () => {
    const member = await createMember(server);
    await receiveMail(server, member, {
        attachments: [{ content: "Bed 12", filename: "notes.txt" }],
        subject: "Grüße",
        text: "Hello",
    });

    const { readText } = await exportData(member);

    const mail = await PostalMime.parse(readText("mail/folders/inbox/"), {
        attachmentEncoding: "utf8",
    });
    expect(mail).toMatchObject({
        attachments: [{ content: "Bed 12", filename: "notes.txt" }],
        subject: "Grüße",
    });
});

test("writes a series as .ics", async () => {
    const member = await createMember(server);
    await createEvent(member, { repeat: "weekly", title: "Tumour board" });

    const { readText } = await exportData(member);

    const events = ICAL.Component.fromString(readText("calendar/"))
        .getAllSubcomponents("vevent")
        .map((component) => new ICAL.Event(component));
    expect(events.map((event) => [event.summary, event.isRecurring()])).toEqual([
        ["Tumour board", true],
    ]);
});

test("refuses the archive to an admin", async () => {
    const { admin, member } = await createAdminAndMember(server);

    const { downloadPath } = await exportData(member);

    expect((await admin.http.get(downloadPath)).status).toBe(404);
});

test("audits the export and its download", async () => {
    const member = await createMember(server);

    await exportData(member);

    expect(await listAuditActions(server, member.orgId)).toEqual([
        "member.export",
        "member.download_export",
    ]);
});

test("deletes the archive after 7 days", async () => {
    const member = await createMember(server);
    const { downloadPath } = await exportData(member);

    await deleteExpiredExports(backdateContext(server.context, -7 * DAY_MS));

    expect((await member.http.get(downloadPath)).status).toBe(404);
});

test("keeps members' names inside their directory", async () => {
    const { paths } = await buildArchive([["drive", "..", "a/../b\\c.txt"]]);

    expect(paths).toEqual([expect.stringMatching(/^drive\/_+\/[^/\\]+\.txt$/)]);
});

test("numbers paths that differ only in case", async () => {
    const { paths } = await buildArchive([["Rota.txt"], ["rota.txt"]]);

    expect(paths).toEqual(["Rota.txt", "rota (2).txt"]);
});

test("reports progress while it writes", async () => {
    const { progressPercents } = await buildArchive([["a"], ["b"], ["c"], ["d"]]);

    expect(progressPercents).toEqual([25, 50, 75]);
});

async function buildArchive(entryPaths: string[][]) {
    const progressPercents: number[] = [];
    const archive = createArchive(
        entryPaths.map((pathSegments) => ({
            pathSegments,
            openContent: () => Promise.resolve("content"),
        })),
        (progressPercent) => Promise.resolve(progressPercents.push(progressPercent)),
    );
    return { paths: Object.keys(unzipSync(await buffer(archive))), progressPercents };
}
