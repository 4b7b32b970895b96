import type { Session } from "@kontor/client/session";
import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import { randomUUID } from "node:crypto";

import { deliverMail } from "@kontor/testing/mail";
import { signInTestClient } from "@kontor/testing/test-client";
import { createTestOrg } from "@kontor/testing/test-org";
import { waitUntil } from "@kontor/testing/wait-until";
import dayjs from "dayjs";

export type PopulatedOrg = Awaited<ReturnType<typeof createPopulatedOrg>>;

const MESSAGE_BODY =
    "**Rota** for `ward 4`: https://clinic.example\n\n> Quote\n\n- Item\n\n```\ncode\n```";

/** Creates an org with a record of each kind, and signs its admin in on `device`. */
export async function createPopulatedOrg() {
    const org = await createTestOrg();
    const admin = await org.createMember({ displayName: "Anna Lindqvist", role: "admin" });
    const { id: userId } = await org.createMember({ displayName: "Marek Kowalski" });
    const device = await signInTestClient(admin);
    return {
        admin,
        device,
        userId,
        ...(await createChatRecords(device.session, userId)),
        ...(await createPlanningRecords(device.session, userId)),
        ...(await createDriveRecords(device)),
        ...(await createMailRecords(device.session, admin)),
    };
}

async function createChatRecords({ api, realtime, services }: Session, userId: string) {
    const memberIds = [userId];
    const channelId = (await api.createChannel({ memberIds, name: "handover" })).data.id;
    const messageId = randomUUID();
    await realtime.request("message:send", { body: MESSAGE_BODY, channelId, id: messageId });
    await realtime.request("message:send", {
        body: "Agreed",
        channelId,
        id: randomUUID(),
        parentId: messageId,
    });
    const e2eChannelId = await services.chat.channels.createChannel({
        e2e: true,
        memberIds,
        name: "board",
    });
    await services.chat.e2e.updateGroup(e2eChannelId);
    const callId = (await api.createCall({ channelId })).data.id;
    return { callId, channelId, e2eChannelId, messageId };
}

async function createPlanningRecords({ api, userId: ownId }: Session, userId: string) {
    const taskId = randomUUID();
    await api.createTask({
        assigneeId: ownId,
        dueDate: dayjs().format("YYYY-MM-DD"),
        id: taskId,
        title: "Order pumps",
    });
    const eventId = randomUUID();
    await api.createEvent({
        attendeeIds: [userId],
        end: dayjs().add(1, "hour").toISOString(),
        hasCall: true,
        id: eventId,
        start: dayjs().toISOString(),
        title: "Ward round",
    });
    return { eventId, taskId };
}

async function createDriveRecords({ platform, session: { api, services } }: TestClient) {
    const folderId = randomUUID();
    await api.createDriveFolder({ id: folderId, name: "Ward 4", parentId: null });
    const file = await services.files.importFile(
        platform.fileSystem.createDeviceFile("Dictation.wav", "audio", "audio/wav"),
    );
    await services.files.uploadFiles([file]);
    await api.createDriveFile({ file, id: randomUUID(), parentId: folderId });
    return { file, folderId };
}

async function createMailRecords({ api }: Session, member: TestMember) {
    const draftId = randomUUID();
    await api.saveMailDraft(draftId, { operationId: randomUUID(), subject: "Training day" });
    await deliverMail(member, {
        attachments: [{ content: "cGRm", filename: "Report.pdf" }],
        subject: "Audit date",
        text: "Monday",
    });
    const mail = await waitUntil(
        async () => (await api.listMail({ folder: "inbox" })).data.items[0],
    );
    return { draftId, mailId: mail.id };
}
