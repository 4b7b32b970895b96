import supertest from "supertest";
import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const http = supertest(server.url);

test.each(["/health", "/ready"])("answers %s without a token", async (path) => {
    expect(await http.get(path)).toMatchObject({ status: 200, body: { status: "ok" } });
});

test("answers an unknown path with not_found", async () => {
    expect(await http.get("/unknown")).toMatchObject({ status: 404, body: { code: "not_found" } });
});

test("refuses malformed JSON", async () => {
    const response = await http.post("/auth/login").type("json").send("{");

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

test("refuses an oversized JSON body", async () => {
    const response = await http.post("/auth/login").send({ email: "x".repeat(3_000_000) });

    expect(response).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
});

test("forbids caching of responses", async () => {
    const response = await http.get("/health");

    expect(response.get("Cache-Control")).toBe("no-store");
});

test("sends security headers", async () => {
    const { headers } = await http.get("/health");

    expect(headers).toMatchObject({
        "strict-transport-security": expect.stringContaining("max-age="),
        "x-content-type-options": "nosniff",
    });
});

test("keeps an idle connection open for longer than proxies and phones do", async () => {
    const response = await http.get("/health").set("Connection", "keep-alive");

    expect(response.get("Keep-Alive")).toBe("timeout=360");
});
