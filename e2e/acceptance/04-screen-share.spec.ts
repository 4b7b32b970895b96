import { startServer } from "@kontor/testing/server";

import {
    getVideoStatistics,
    joinCall,
    MEDIA_TIMEOUT,
    openCallLink,
    startCall,
} from "../support/calls";
import { expect, test } from "../support/fixtures";

const weriftTest = test.extend({
    async serverUrl({}, use) {
        const server = await startServer({ JANUS_URLS: "" });
        await use(server.url);
        await server.stop();
    },
});

// The shared server uses Janus if JANUS_URLS is set.
const variants: Record<string, typeof test> = process.env.JANUS_URLS
    ? { Janus: test, "the stand-in": weriftTest }
    : { "the stand-in": test };

for (const [mediaServerName, defineTest] of Object.entries(variants)) {
    defineTest(
        `B decodes A's shared screen through ${mediaServerName}`,
        async ({ createSignedInMember, serverUrl }) => {
            const [anna, marek] = await Promise.all([
                createSignedInMember({ displayName: "Anna" }),
                createSignedInMember(),
            ]);
            const link = await startCall(anna.page, serverUrl);
            await joinCall(anna.page);
            await openCallLink(marek.page, link);
            await joinCall(marek.page);
            await expect(anna.page.getByText(/ · 2 of 50/)).toBeVisible();

            await anna.page.getByRole("button", { name: "Share screen" }).click();

            // Both cameras are off, so every decoded frame is a frame of the screen.
            const screenTile = marek.page.getByRole("button", { name: "Anna’s screen" });
            await expect
                .poll(async () => (await getVideoStatistics(screenTile)).frameCount, MEDIA_TIMEOUT)
                .toBeGreaterThan(5);
        },
    );
}
