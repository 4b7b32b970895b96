import type { TestServer } from "@kontor/testing/server";
import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import { signInTestClient } from "@kontor/testing/test-client";
import { createTestOrg } from "@kontor/testing/test-org";
import { onTestFinished } from "vitest";

/** Creates a member in a new org, by default on the shared server. */
export async function createMember(server?: TestServer): Promise<TestMember> {
    return (await createTestOrg(server?.url)).createMember();
}

/** Signs `member` in on a new device, which closes when the test ends. */
export async function signInDevice(member?: TestMember): Promise<TestClient> {
    const device = await signInTestClient(member ?? (await createMember()));
    onTestFinished(device.close);
    return device;
}
