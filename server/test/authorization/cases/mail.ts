import type { AuthorizationCases, Scenario } from "../authorization-case.ts";

import { randomUUID } from "node:crypto";

import { createCalendar, receiveMail, submitMail } from "../../support/mail.ts";

const subject = "confidential";
const ownerOnly = { nonMember: "not_found", otherOrg: "not_found" } as const;
const filtered = { nonMember: "filtered", otherOrg: "filtered" } as const;
const callerOnly = { nonMember: "allowed", otherOrg: "allowed" } as const;

async function arrangeSentMail({ owner }: Scenario) {
    const id = randomUUID();
    await submitMail(owner, { subject, to: [{ email: owner.email }] }, id).expect(204);
    return { params: { id }, privateValues: [subject] };
}

async function arrangeDraft({ owner }: Scenario) {
    const id = randomUUID();
    await owner.http.put(`/mail/${id}/draft`).send({ operationId: randomUUID() }).expect(204);
    return { body: { operationId: randomUUID(), to: [{ email: owner.email }] }, params: { id } };
}

export const mailCases: AuthorizationCases = {
    listMail: {
        ...filtered,
        arrange: async (scenario) => ({
            ...(await arrangeSentMail(scenario)),
            query: { folder: "sent" },
        }),
    },
    searchMail: {
        ...filtered,
        arrange: async (scenario) => ({
            ...(await arrangeSentMail(scenario)),
            query: { query: subject },
        }),
    },
    getMail: { ...ownerOnly, arrange: arrangeSentMail },
    updateMail: {
        ...ownerOnly,
        arrange: async (scenario) => ({
            body: { folder: "trash", operationId: randomUUID() },
            params: (await arrangeSentMail(scenario)).params,
        }),
    },
    deleteMail: {
        ...ownerOnly,
        arrange: async (scenario) => ({ params: (await arrangeDraft(scenario)).params }),
    },
    emptyMailFolder: { ...callerOnly, arrange: () => ({ query: { folder: "trash" } }) },
    saveMailDraft: { ...ownerOnly, arrange: arrangeDraft },
    sendMail: { ...ownerOnly, arrange: arrangeDraft },
    answerMailInvitation: {
        ...ownerOnly,
        async arrange({ owner, server }) {
            const icalEvent = createCalendar("PUBLISH", ["UID:1", "DTSTART:20300101T100000Z"]);
            const { invitations } = await receiveMail(server, owner, { icalEvent });
            return { body: { response: "yes" }, params: { id: String(invitations[0]?.eventId) } };
        },
    },
    getMailbox: {
        ...filtered,
        async arrange({ owner }) {
            await owner.http.put("/mailbox/signature").send({ signature: subject }).expect(204);
            return { privateValues: [subject] };
        },
    },
    setMailLanguage: { ...callerOnly, arrange: () => ({ body: { language: "de" } }) },
    setMailSignature: { ...callerOnly, arrange: () => ({ body: { signature: "Anna" } }) },
};
