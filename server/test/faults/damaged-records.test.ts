import { sql } from "kysely";
import { describe, expect, test } from "vitest";

import { expandDueSeries } from "../../src/modules/calendar/expansion-job.ts";
import { PLACEHOLDER_TEXT } from "../../src/modules/keys/index.ts";
import { createEvent, EVENT_RANGE, listStarts, updateEvent } from "../support/calendar.ts";
import {
    createChat,
    getMessage,
    listEvents,
    listMessages,
    requestChange,
    sendMessage,
} from "../support/chat.ts";
import { addFile, listNames } from "../support/drive.ts";
import { getNewestMail, listMail, receiveMail } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { createTask, listTaskTitles } from "../support/tasks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "silent" });
const { database } = server.context;
const DAMAGED_CIPHERTEXT = Buffer.from([0, 1, 2]);
const PLACEHOLDER = { body: null, unreadableReason: "undecryptable" };

async function damageColumn(tableName: string, columnName: string, id: string): Promise<void> {
    await sql`
        UPDATE ${sql.table(tableName)} SET ${sql.ref(columnName)} = ${DAMAGED_CIPHERTEXT}
        WHERE id = ${id}
    `.execute(database);
}

/** Creates a channel whose second and newest message is damaged. */
async function createDamagedChat() {
    const { anna, channelId } = await createChat(server);
    await sendMessage(anna, { body: "intact", channelId });
    const messageId = await sendMessage(anna, { channelId });
    await damageColumn("messages", "encrypted_body", messageId);
    return { anna, channelId };
}

test("lists a damaged message as a placeholder beside intact ones", async () => {
    const { anna, channelId } = await createDamagedChat();

    expect(await listMessages(anna, channelId)).toMatchObject([PLACEHOLDER, { body: "intact" }]);
});

test("lists the event of a damaged message", async () => {
    const { anna, channelId } = await createDamagedChat();

    expect((await listEvents(anna, channelId)).at(-1)).toMatchObject({ message: PLACEHOLDER });
});

test("lists a channel whose last message is damaged", async () => {
    const { anna } = await createDamagedChat();

    expect((await anna.http.get("/channels")).body.items).toMatchObject([
        { lastMessage: PLACEHOLDER },
    ]);
});

test("omits a damaged reaction", async () => {
    const { anna, channelId } = await createChat(server);
    const messageId = await sendMessage(anna, { channelId });
    await requestChange(anna, "reaction:toggle", { emoji: "👍", isActive: true, messageId });

    await database
        .updateTable("reactions")
        .set({ encryptedEmoji: DAMAGED_CIPHERTEXT })
        .returning("messageId")
        .executeTakeFirstOrThrow();

    expect((await getMessage(anna, messageId)).reactions).toEqual({});
});

test("lists a channel whose name is damaged", async () => {
    const { anna, channelId } = await createChat(server);

    await damageColumn("channels", "encrypted_name", channelId);

    expect((await anna.http.get("/channels")).body.items).toMatchObject([
        { name: PLACEHOLDER_TEXT },
    ]);
});

test("lists a file whose name is damaged", async () => {
    const member = await createMember(server);
    await addFile(member, "intact");

    await damageColumn("drive_items", "encrypted_name", (await addFile(member, "other")).id);

    expect(await listNames(member)).toEqual(["intact", PLACEHOLDER_TEXT]);
});

test("lists a task whose title is damaged", async () => {
    const member = await createMember(server);

    await damageColumn("tasks", "encrypted_title", (await createTask(member)).id);

    expect(await listTaskTitles(member)).toEqual([PLACEHOLDER_TEXT]);
});

test("lists a mail whose header is damaged", async () => {
    const member = await createMember(server);

    await damageColumn("mail_messages", "encrypted_header", (await receiveMail(server, member)).id);

    expect(await listMail(member)).toMatchObject([{ subject: PLACEHOLDER_TEXT }]);
});

test("opens a mail whose body is damaged", async () => {
    const member = await createMember(server);

    await damageColumn("mail_messages", "encrypted_body", (await receiveMail(server, member)).id);

    const { bodyHtml, subject } = await getNewestMail(member);
    expect([subject, bodyHtml]).toEqual(["Hello", expect.stringContaining(PLACEHOLDER_TEXT)]);
});

describe("a series whose definition is damaged", () => {
    async function createDamagedSeries() {
        const member = await createMember(server);
        const { id } = await createEvent(member, { repeat: "weekly", repeatUntil: "2030-04-08" });
        const starts = await listStarts(member);
        await damageColumn("events", "encrypted_definition", id);
        return { id, member, starts };
    }

    test("is listed as a placeholder", async () => {
        const { member } = await createDamagedSeries();

        const { body } = await member.http.get("/events").query(EVENT_RANGE);

        expect(body.events).toMatchObject([{ title: PLACEHOLDER_TEXT }]);
    });

    test("keeps its occurrences when it is due for expansion", async () => {
        const { id, member, starts } = await createDamagedSeries();
        await sql`UPDATE events SET next_expansion_at = '2000-01-01' WHERE id = ${id}`.execute(
            database,
        );

        await expandDueSeries(server.context);

        expect(await listStarts(member)).toEqual(starts);
    });

    test("can be replaced by its organiser", async () => {
        const { id, member } = await createDamagedSeries();

        expect(await updateEvent(member, id, { title: "Repaired" })).toMatchObject({
            title: "Repaired",
        });
    });
});
