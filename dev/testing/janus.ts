import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { findFreePort, waitForPort } from "./ports";

const DEPLOY_DIRECTORY = path.join(import.meta.dirname, "../../deploy/janus");

export interface JanusProcess {
    /** The server settings that select this instance. */
    environment: { JANUS_API_SECRET: string; JANUS_URLS: string };
    getProcessId: () => number | undefined;
    /** Ends the process without a shutdown, as a crash does. */
    kill: () => Promise<void>;
    /** Starts the process again on the same address. */
    start: () => Promise<void>;
    /** Ends the process and removes its files. */
    stop: () => Promise<void>;
}

/** Runs the installed Janus with the configuration in deploy/janus, on a free loopback port. */
export async function startJanus(): Promise<JanusProcess> {
    const port = await findFreePort();
    const apiSecret = randomUUID();
    const configDirectory = await copyConfiguration(port);

    async function spawnJanus() {
        const options = ["--configs-folder", configDirectory, "--apisecret", apiSecret];
        const child = spawn("janus", [...options, "--disable-stdout"], { stdio: "ignore" });
        await once(child, "spawn");
        const exit = once(child, "exit");
        await waitForPort(port);
        return { child, exit };
    }

    let janus = await spawnJanus();

    async function killJanus(): Promise<void> {
        janus.child.kill("SIGKILL");
        await janus.exit;
    }

    return {
        environment: { JANUS_API_SECRET: apiSecret, JANUS_URLS: `ws://127.0.0.1:${port}` },
        getProcessId: () => janus.child.pid,
        kill: killJanus,
        async start() {
            janus = await spawnJanus();
        },
        async stop() {
            await killJanus();
            await rm(configDirectory, { recursive: true });
        },
    };
}

/** Janus takes the port only from a file. Returns the directory of the copy. */
async function copyConfiguration(port: number): Promise<string> {
    const directory = await mkdtemp(path.join(tmpdir(), "kontor-janus-"));
    await cp(DEPLOY_DIRECTORY, directory, { recursive: true });
    const transportFile = path.join(directory, "janus.transport.websockets.jcfg");
    const settings = await readFile(transportFile, "utf8");
    await writeFile(transportFile, settings.replace(/ws_port = \d+/, `ws_port = ${port}`));
    return directory;
}
