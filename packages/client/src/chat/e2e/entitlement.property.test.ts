import type { Step } from "../../../test/e2e-simulation";

import fc from "fast-check";
import { expect, it } from "vitest";

import { readMessages } from "../../../test/chat";
import { syncDevice } from "../../../test/e2e";
import { CHANGE_KINDS, createSimulation, formatBody } from "../../../test/e2e-simulation";

const SEED_COUNT = Number(process.env.MLS_SEED_COUNT ?? 3);
const STEP_COUNT = 6;

const indexArbitrary = fc.nat(59);

const stepArbitrary = fc.record<Step>({
    kind: fc.constantFrom(...CHANGE_KINDS, "membership", "membership", "network"),
    actorIndex: indexArbitrary,
    memberIndex: indexArbitrary,
    writes: fc.array(fc.record({ deviceIndex: indexArbitrary, isEdit: fc.boolean() }), {
        maxLength: 2,
    }),
});

it.each(Array.from({ length: SEED_COUNT }, (_value, index) => index + 1))(
    "lets exactly the entitled devices read each message (seed %i)",
    async (seed) => {
        const simulation = await createSimulation();
        const { channelId, copiedSecrets, devices, formerMembers, messages } = simulation;

        for (const step of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEP_COUNT })) {
            await simulation.runStep(step);
        }
        await simulation.reconnectDevices();

        const events = await simulation.fetchEvents();
        const listEvents = (id: string) => events.filter((event) => event.message.id === id);
        for (const device of devices) {
            await syncDevice(device.client);
            const storedMessages = await readMessages(device.client, { channelId });
            expect(storedMessages.filter((message) => message.unreadableReason)).toEqual([]);
            for (const [index, { id, readers, sender }] of messages.entries()) {
                const storedMessage = storedMessages.find((message) => message.id === id);
                if (readers?.required.includes(device)) {
                    expect(storedMessage?.body).toBe(formatBody(index, listEvents(id).length - 1));
                } else if (readers && !readers.allowed.includes(device)) {
                    expect(storedMessage).toBeUndefined();
                }
                if (sender === device && !formerMembers.has(device.member)) {
                    expect(storedMessage).toMatchObject({ sendState: "sent", failure: null });
                }
            }
        }
        for (const { canDecrypt, device } of copiedSecrets) {
            for (const { id, readers } of messages) {
                if (!readers || readers.allowed.includes(device)) continue;
                expect(await canDecrypt(listEvents(id)[0]?.message.ciphertext ?? "")).toBe(false);
            }
        }
    },
);
