import type { Action } from "./screen";

import { createTestClient } from "@kontor/testing/test-client";

import { SEEDED_PASSWORD } from "./device";

const KEYSTROKE_INTERVAL_MS = 500;

/** Sofia types in the channel until the page closes, so the screen must be `isIsolated`. */
export function startColleagueTyping(channelName: string): Action {
    return async ({ page, serverUrl }) => {
        const colleague = await createTestClient({ serverUrl });
        await colleague.client.signIn({
            email: "sofia.duarte@klinikum.example",
            password: SEEDED_PASSWORD,
        });
        await colleague.waitUntilConnected();
        const { api, services } = colleague.session;
        const channel = (await api.listChannels()).data.items.find(
            ({ name }) => name === channelName,
        );
        if (!channel) throw new Error(`No seeded channel has the name ${channelName}`);
        const timer = setInterval(
            () => services.chat.typing.reportTyping({ channelId: channel.id }),
            KEYSTROKE_INTERVAL_MS,
        );
        page.once("close", async () => {
            clearInterval(timer);
            await colleague.client.signOut();
            await colleague.close();
        });
    };
}
