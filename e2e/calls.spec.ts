import type { JSHandle, Page } from "@playwright/test";

import {
    getVideoStatistics,
    joinCall,
    MEDIA_TIMEOUT,
    startCall,
    submitCallLink,
} from "./support/calls";
import { expect, test } from "./support/fixtures";

test("a guest receives the host's camera at 1280×720, with audio", async ({
    createSignedInMember,
    openApp,
    serverUrl,
}) => {
    const [anna, guestPage] = await Promise.all([
        createSignedInMember({ displayName: "Anna" }),
        openApp(),
    ]);
    const link = await startCall(anna.page, serverUrl);
    await joinCall(anna.page);
    const connections = await recordPeerConnections(guestPage);
    await guestPage.getByRole("button", { name: "Join a call as a guest" }).click();
    await submitCallLink(guestPage, link);
    await guestPage.getByRole("textbox", { name: "name" }).fill("F. Bianchi");
    await joinCall(guestPage);
    await expect(anna.page.getByText("F. Bianchi (guest)")).toBeVisible();

    await anna.page.getByRole("button", { name: "Turn camera on" }).click();

    const tile = guestPage.getByRole("button", { exact: true, name: "Anna" });
    await expect
        .poll(() => getVideoStatistics(tile), MEDIA_TIMEOUT)
        .toMatchObject({ size: "1280x720" });
    await expect.poll(() => getReceivedAudioEnergy(connections), MEDIA_TIMEOUT).toBeGreaterThan(0);
});

function recordPeerConnections(page: Page): Promise<JSHandle<RTCPeerConnection[]>> {
    return page.evaluateHandle(() => {
        const connections: RTCPeerConnection[] = [];
        window.RTCPeerConnection = class extends RTCPeerConnection {
            constructor(configuration?: RTCConfiguration) {
                super(configuration);
                connections.push(this);
            }
        };
        return connections;
    });
}

/** The energy is above zero only if decoded audio was played and was not silence. */
function getReceivedAudioEnergy(handle: JSHandle<RTCPeerConnection[]>): Promise<number> {
    return handle.evaluate(async (connections) => {
        const reports = await Promise.all(connections.map((connection) => connection.getStats()));
        return reports
            .flatMap((report) => [...report.values()] as RTCInboundRtpStreamStats[])
            .filter(({ type }) => type === "inbound-rtp")
            .reduce((sum, { totalAudioEnergy = 0 }) => sum + totalAudioEnergy, 0);
    });
}
