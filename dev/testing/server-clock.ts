import type { TestServer } from "./server";

import axios from "axios";

/** Affects every org, so `server` must not be the one that the test run shares. */
export async function advanceServerClock(server: TestServer, milliseconds: number): Promise<void> {
    await axios.post(`${server.url}/dev/clock/advance`, { milliseconds });
}
