import type { SendMailOptions } from "nodemailer";

import type { Caller } from "../../src/api/caller.ts";
import type { ServerContext } from "../../src/context.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { randomUUID } from "node:crypto";
import path from "node:path";

import MailComposer from "nodemailer/lib/mail-composer";

import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/clock.ts";
import {
    draftSchema,
    parseMessage,
    receiveMessage,
    saveDraft,
    sendMail,
    setSignature,
    updateMail,
} from "../../src/modules/mail/index.ts";
import { createWavFixture } from "../fixtures/audio.ts";
import { backdateContext } from "./seeded-org.ts";

const ANNA = { name: "Anna Lindqvist", email: "anna.lindqvist@klinikum.example" };
const MAREK = { name: "Marek Kowalski", email: "marek.kowalski@klinikum.example" };
const UNREAD_AGE_MS = 2 * HOUR_MS;

const MEMBER_MESSAGES = [
    {
        sender: "tomas",
        ageMs: 2 * DAY_MS,
        to: [ANNA, MAREK],
        subject: "Maintenance window on Saturday",
        bodyText:
            "Systems stay available, but expect short interruptions between 06:00 and 08:00.\n\nTomas",
    },
    {
        sender: "jonas",
        ageMs: 3 * DAY_MS,
        to: [ANNA],
        subject: "Conference travel",
        bodyText:
            "Could you approve the booking by tomorrow? The early rate ends on Friday.\n\nJonas",
    },
    {
        sender: "sofia",
        ageMs: 8 * DAY_MS,
        to: [ANNA],
        subject: "Minutes, nursing leads",
        bodyText:
            "Here is what we agreed on Tuesday:\n\n1. The handover moves to 13:45.\n2. Ward 4 tries the new checklist first.\n\nSofia",
    },
    {
        sender: "elise",
        ageMs: 12 * DAY_MS,
        to: [ANNA],
        subject: "Budget approved",
        bodyText: "The board approved the budget for the new pumps.\n\nElise",
    },
    {
        sender: "marek",
        ageMs: 15 * DAY_MS,
        to: [ANNA],
        subject: "Cake in the kitchen",
        bodyText: "Help yourselves before the late shift finds it.\n\nMarek",
    },
    {
        sender: "anna",
        ageMs: 5 * HOUR_MS,
        to: [MAREK],
        subject: "Rota for February",
        bodyText: "Could you check the night shifts in week 7?\n\nAnna",
    },
];

export async function seedMail(context: ServerContext, org: SeededOrg): Promise<void> {
    const anna = org.getCaller("anna");
    for (const { ageMs, sender, ...fields } of MEMBER_MESSAGES) {
        const draft = draftSchema.parse({ ...fields, operationId: randomUUID() });
        await sendMail(backdateContext(context, ageMs), org.getCaller(sender), randomUUID(), draft);
    }
    for (const { ageMs, isForged, ...options } of listOutsideMessages(context.clock.now())) {
        const composer = new MailComposer({ to: `${ANNA.name} <${ANNA.email}>`, ...options });
        await receiveMessage(backdateContext(context, ageMs), {
            message: await parseMessage(await composer.compile().build()),
            recipients: [{ ...anna, email: ANNA.email }],
            verdict: isForged ? "fail" : "pass",
        });
    }
    await context.database
        .updateTable("mailMessages")
        .set({ isRead: true })
        .where("receivedAt", "<", addMilliseconds(context.clock.now(), -UNREAD_AGE_MS))
        .execute();

    await moveOldestMessage(context, anna, "trash");
    await moveOldestMessage(context, anna, "archive");

    const draft = draftSchema.parse({
        operationId: randomUUID(),
        to: [MAREK],
        subject: "Training day",
        bodyText: "I would like to move the training day to",
    });
    await saveDraft(backdateContext(context, DAY_MS), anna, randomUUID(), draft);
    await setSignature(context, anna, `${ANNA.name}\n${org.name}`);
}

async function moveOldestMessage(
    context: ServerContext,
    caller: Caller,
    folder: "archive" | "trash",
): Promise<void> {
    const { id } = await context.database
        .selectFrom("mailMessages")
        .select("id")
        .where("ownerId", "=", caller.userId)
        .where("folder", "=", "inbox")
        .orderBy("receivedAt")
        .executeTakeFirstOrThrow();
    await updateMail(context, caller, id, { folder, operationId: randomUUID() });
}

function listOutsideMessages(
    now: Date,
): (SendMailOptions & { ageMs: number; isForged?: boolean })[] {
    const date = addMilliseconds(now, 2 * DAY_MS)
        .toISOString()
        .slice(0, 10)
        .replaceAll("-", "");
    return [
        {
            ageMs: 23 * MINUTE_MS,
            from: "Francesca Bianchi <f.bianchi@ospedale.example>",
            cc: `${MAREK.name} <${MAREK.email}>`,
            subject: "Dictation for Monday’s board",
            html: `<p>Dear Anna,</p>
                <p>I have attached my notes and the recording for the two cases we discussed.
                Could you add them to the agenda?</p>
                <p>Kind regards,<br>Francesca</p>
                <img src="https://ospedale.example/logo.png" width="120" height="32" alt="">`,
            attachments: [
                { filename: "Dictation.wav", content: createWavFixture(24) },
                {
                    filename: "Handover notes.pdf",
                    path: path.join(import.meta.dirname, "files/handover.pdf"),
                },
            ],
        },
        {
            ageMs: HOUR_MS,
            from: "Henrik Olsen <henrik.olsen@datatilsyn.example>",
            subject: "Invitation: Data protection audit",
            text: "We will go through the record of processing activities together.",
            icalEvent: {
                method: "REQUEST",
                content: [
                    "BEGIN:VCALENDAR",
                    "VERSION:2.0",
                    "METHOD:REQUEST",
                    "BEGIN:VEVENT",
                    "UID:audit@datatilsyn.example",
                    "SUMMARY:Data protection audit",
                    "LOCATION:Room 2.14",
                    `DTSTART;TZID=Europe/Berlin:${date}T160000`,
                    `DTEND;TZID=Europe/Berlin:${date}T163000`,
                    "ORGANIZER;CN=Henrik Olsen:mailto:henrik.olsen@datatilsyn.example",
                    "END:VEVENT",
                    "END:VCALENDAR",
                ].join("\r\n"),
            },
        },
        {
            ageMs: DAY_MS,
            from: "Procurement <tenders@einkauf.example>",
            subject: "Re: Infusion pump tender",
            text: "The deadline for offers has moved to Friday.\nDetails: https://einkauf.example/tenders/114\n\nAnna Lindqvist wrote:\n> Two suppliers asked for more time.\n> Can we extend the deadline?",
        },
        {
            ageMs: 4 * DAY_MS,
            isForged: true,
            from: "IT Service <it@klinikum.example>",
            subject: "Your mailbox is almost full",
            html: '<p>Confirm your password <a href="https://login.phishing.example">here</a> to keep receiving mail.</p>',
        },
    ];
}
