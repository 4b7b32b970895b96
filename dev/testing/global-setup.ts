import { startServer } from "./server";

/** Starts the server that a test run shares, and returns the function that stops it. */
export async function setup(): Promise<() => Promise<void>> {
    const server = await startServer();
    process.env.TEST_SERVER_URL = server.url;
    return server.stop;
}
