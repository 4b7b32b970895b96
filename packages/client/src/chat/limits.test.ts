import { readFile } from "node:fs/promises";

import { expect, it } from "vitest";

import { MAX_MESSAGE_LENGTH } from "./messages/message-actions";
import { MAX_WATCHED_MEMBER_COUNT } from "./presence/presence";

it("has the socket limits of openapi.json", async () => {
    const json = await readFile(`${import.meta.dirname}/../../../../server/openapi.json`, "utf8");

    expect(JSON.parse(json).components.schemas.ClientEvents.properties).toMatchObject({
        "message:send": { properties: { body: { maxLength: MAX_MESSAGE_LENGTH } } },
        "presence:watch": { properties: { userIds: { maxItems: MAX_WATCHED_MEMBER_COUNT } } },
    });
});
