import type { Locator, Page } from "@playwright/test";

import { expect } from "@playwright/test";

/** Encoders reach their top layer slowly on a busy machine. */
export const MEDIA_TIMEOUT = { timeout: 90_000 };

/** Opens the pre-join screen of a new call, and returns the invite link that the app copied. */
export async function startCall(page: Page, serverUrl: string): Promise<string> {
    await page
        .context()
        .grantPermissions(["camera", "clipboard-read", "clipboard-write", "microphone"]);
    await page.getByRole("tab", { name: "Calls" }).click();
    await page.getByRole("button", { name: "Start call" }).click();
    await expect(page.getByText("Invite link copied")).toBeVisible();
    // The test server takes a free port, so its PUBLIC_URL is not its address.
    const { hash, pathname } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
    return serverUrl + pathname + hash;
}

export async function openCallLink(page: Page, link: string): Promise<void> {
    await page.getByRole("tab", { name: "Calls" }).click();
    await page.getByRole("button", { name: "Join with link" }).click();
    await submitCallLink(page, link);
}

export async function submitCallLink(page: Page, link: string): Promise<void> {
    await page.getByRole("textbox", { name: "Call link" }).fill(link);
    await page.getByRole("button", { name: "Continue" }).click();
}

export async function joinCall(page: Page, { isCameraOn = false } = {}): Promise<void> {
    const cameraButton = page.getByRole("button", { name: "Turn camera off" });
    await (isCameraOn ? cameraButton.waitFor() : cameraButton.click());
    await page.getByRole("button", { name: "Join call" }).click();
}

export function getVideoStatistics(tile: Locator): Promise<{ frameCount: number; size: string }> {
    return tile.locator("video").evaluate((video: HTMLVideoElement) => ({
        frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
        size: `${video.videoWidth}x${video.videoHeight}`,
    }));
}
