import type { RunParserTask } from "../../src/modules/mail/inbound/parser-thread.ts";

import { once } from "node:events";

import { expect, test } from "vitest";

import * as parserTasks from "../../src/modules/mail/inbound/parser-tasks.ts";
import { createQueuedParser } from "../../src/modules/mail/inbound/parser-thread.ts";
import { MAX_SMTP_CONNECTION_COUNT } from "../../src/modules/mail/limits.ts";

const TIMEOUT_MS = 10;
const SLOW_BODY = "A body that exceeds the timeout";

function createSource(body: string, extraHeader = ""): Buffer {
    const headers = "From: lab@outside.example\r\nSubject: Rota\r\nMessage-ID: <1@outside.example>";
    return Buffer.from(`${extraHeader}${headers}\r\n\r\n${body}`);
}

const waitForTimeout: RunParserTask = async (_source, { signal }) => {
    await once(signal, "abort");
    throw new Error("The task has been aborted");
};

/** Stands in for the worker thread, in which parsing `SLOW_BODY` does not end. */
const runTask: RunParserTask = async (source, { name, signal }) => {
    signal.throwIfAborted();
    const isSlow = name === "tryParseMessage" && Buffer.from(source).includes(SLOW_BODY);
    return isSlow ? waitForTimeout(source, { name, signal }) : parserTasks[name](source);
};

test("parses a message in full that was queued for longer than the timeout", async () => {
    const parseMail = createQueuedParser(runTask, TIMEOUT_MS);

    const messages = await Promise.all(
        [SLOW_BODY, SLOW_BODY, "Hello"].map((body) => parseMail(createSource(body))),
    );

    expect(messages[2]).toMatchObject({ attachments: [], fields: { bodyText: "Hello" } });
});

test("reduces a message that times out to its headers and its attached source", async () => {
    const source = createSource(SLOW_BODY);

    const message = await createQueuedParser(runTask, TIMEOUT_MS)(source);

    expect(message).toMatchObject({
        attachments: [{ bytes: source, name: "message.eml" }],
        fields: { bodyText: "", from: { email: "lab@outside.example" }, subject: "Rota" },
    });
});

test("reduces a message that exhausts the thread's heap", async () => {
    const error = Object.assign(new Error("Out of memory"), { code: "ERR_WORKER_OUT_OF_MEMORY" });
    const parseMail = createQueuedParser(
        (source, { name }) =>
            name === "tryParseMessage" ? Promise.reject(error) : parserTasks[name](source),
        TIMEOUT_MS,
    );

    const message = await parseMail(createSource("Hello"));

    expect(message?.attachments).toMatchObject([{ name: "message.eml" }]);
});

test.each([
    ["the same fingerprint on another route", createSource("A", "Received: by backup\r\n"), true],
    ["another fingerprint with another body", createSource("B"), false],
])("gives a reduced message %s", async (_description, source, isExpectedEqual) => {
    const first = await parserTasks.tryParseHeaders(createSource("A"));

    const second = await parserTasks.tryParseHeaders(source);

    expect.assert(first && second);
    expect(second.fingerprint === first.fingerprint).toBe(isExpectedEqual);
});

test("resolves null for a message whose headers also time out", async () => {
    const parseMail = createQueuedParser(waitForTimeout, TIMEOUT_MS);

    expect(await parseMail(createSource("Hello"))).toBeNull();
});

test("rejects when the thread fails for another reason", async () => {
    const parseMail = createQueuedParser(() => Promise.reject(new Error("EAGAIN")), TIMEOUT_MS);

    await expect(parseMail(createSource("Hello"))).rejects.toThrow("EAGAIN");
});

test("rejects a message while the queue is full", async () => {
    const parseMail = createQueuedParser(() => Promise.resolve(null), TIMEOUT_MS);
    const queuedResults = Array.from({ length: MAX_SMTP_CONNECTION_COUNT + 1 }, () =>
        parseMail(createSource("Hello")),
    );

    await expect(parseMail(createSource("Hello"))).rejects.toThrow("queue is full");

    await Promise.all(queuedResults);
});
