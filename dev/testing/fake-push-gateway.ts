import type { PushGateway } from "@kontor/client/platform";

type PushListener = Parameters<PushGateway["onReceive"]>[0];

export const TEST_PUSH = { kind: "test", targetId: "test" };

export interface FakePushGateway extends PushGateway {
    emitPush: PushListener;
}

/** Has no Node imports, so that the dev entries can use it too. */
export function createFakePushGateway(): FakePushGateway {
    const listeners = new Set<PushListener>();
    return {
        register: () => Promise.resolve("fake-push-token"),
        onReceive(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitPush(payload) {
            for (const listener of listeners) listener(payload);
        },
    };
}
