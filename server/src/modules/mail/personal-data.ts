import type { Readable } from "node:stream";

import type { ServerContext } from "../../context.ts";
import type { ArchiveEntry, DataSubject, PersonalDataHandler } from "../../hooks/personal-data.ts";

import { sql } from "kysely";
import MailComposer from "nodemailer/lib/mail-composer";

import { createJsonEntry } from "../../hooks/personal-data.ts";
import { removeFileReferences } from "../files/index.ts";
import { buildMimeOptions, toMimeAddress } from "./content/mime-options.ts";
import { findReceivedEvent } from "./itip/received-event.ts";
import { deleteMatchingMail } from "./mailbox/bulk-deletion.ts";
import { openMailbox } from "./mailbox/mailbox.ts";
import { getMailboxState } from "./mailbox/queries.ts";
import { findMail } from "./mailbox/repository.ts";

const INVITATIONS_PATH = "mail/invitations.json";
const MAILBOX_PATH = "mail/mailbox.json";

export function createMailDataHandler(context: ServerContext): PersonalDataHandler {
    return {
        tables: {
            mailMessages: { archivePath: "mail/folders" },
            mailSignatures: { archivePath: MAILBOX_PATH },
            outgoingMail: { omissionReason: "A row is a copy that waits for the mail relay." },
            receivedEvents: { archivePath: INVITATIONS_PATH },
        },
        listArchiveEntries: (subject) => listMailEntries(context, subject),
        eraseData: (erasure) => eraseMailbox(context, erasure),
    };
}

async function listMailEntries(
    context: ServerContext,
    subject: DataSubject,
): Promise<ArchiveEntry[]> {
    const rows = await context.database
        .selectFrom("mailMessages")
        .select(["folder", "id", "receivedAt"])
        .where("ownerId", "=", subject.userId)
        .execute();
    return [
        createJsonEntry(MAILBOX_PATH, () => getMailboxState(context, subject)),
        createJsonEntry(INVITATIONS_PATH, () => loadReceivedEvents(context, subject)),
        ...rows.map(({ folder, id, receivedAt }) => ({
            pathSegments: [
                "mail",
                "folders",
                folder,
                `${receivedAt.toISOString().slice(0, 10)}-${id}.eml`,
            ],
            openContent: () => openMimeMessage(context, subject, id),
        })),
    ];
}

/** The original bytes of a message are not stored, so this composes it from its stored parts. */
async function openMimeMessage(
    context: ServerContext,
    subject: DataSubject,
    id: string,
): Promise<Readable | null> {
    const mail = await findMail(context.database, await openMailbox(context, subject), id);
    if (mail === undefined) {
        return null;
    }
    const message = new MailComposer({
        ...(await buildMimeOptions(context, subject.orgId, mail)),
        bcc: mail.bcc.map(toMimeAddress),
        date: new Date(mail.receivedAt),
    }).compile();
    message.keepBcc = true;
    return message.createReadStream();
}

async function loadReceivedEvents(
    context: ServerContext,
    subject: DataSubject,
): Promise<unknown[]> {
    const { database } = context;
    const mailbox = await openMailbox(context, subject);
    const rows = await database
        .selectFrom("receivedEvents")
        .select("id")
        .where("ownerId", "=", subject.userId)
        .execute();
    const events = [];
    for (const { id } of rows) {
        events.push(await findReceivedEvent(database, mailbox, id));
    }
    return events;
}

async function eraseMailbox(context: ServerContext, { orgId, userId }: DataSubject): Promise<void> {
    await context.database.transaction().execute(async (transaction) => {
        const outgoingRows = await transaction
            .deleteFrom("outgoingMail")
            .where("ownerId", "=", userId)
            .returning("id")
            .execute();
        const outgoingIds = outgoingRows.map(({ id }) => id);
        await removeFileReferences(transaction, "mail", outgoingIds);
        await transaction.deleteFrom("mailSignatures").where("ownerId", "=", userId).execute();
        await transaction.deleteFrom("receivedEvents").where("ownerId", "=", userId).execute();
    });
    await deleteMatchingMail(context, orgId, sql`owner_id = ${userId}`);
}
