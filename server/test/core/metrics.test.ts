import { randomUUID } from "node:crypto";

import supertest from "supertest";
import { expect, test } from "vitest";

import { createMember } from "../support/members.ts";
import { connectSocket } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ METRICS_PORT: "0" });

async function readMetrics() {
    const response = await supertest(`http://127.0.0.1:${String(server.ports.METRICS_PORT)}`).get(
        "/metrics",
    );
    return response.text;
}

test("counts the connected devices", async () => {
    await connectSocket(server, await createMember(server));

    expect(await readMetrics()).toContain("kontor_connected_devices 1\n");
});

test("labels a request with its route pattern", async () => {
    const member = await createMember(server);

    await member.http.get(`/files/${randomUUID()}`);

    expect(await readMetrics()).toContain('_count{method="GET",route="/files/:id",status="404"} 1');
});

test("serves no metrics on the public port", async () => {
    expect(await supertest(server.url).get("/metrics")).toMatchObject({ status: 404 });
});
