import type { Platform, WebRtc } from "../platform";

/** A call needs no session, so that a guest runs the same code as a member. */
export interface CallPlatform extends Pick<Platform, "lifecycle" | "logger" | "network"> {
    webRtc: WebRtc;
}
