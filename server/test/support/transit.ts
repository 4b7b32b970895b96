import type { DevServer } from "../../dev/dev-server.ts";
import type { OrgKeyState, TransitKey } from "../../src/modules/keys/schemas.ts";
import type { ChatMember } from "./chat.ts";
import type { TestMember } from "./members.ts";

import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { describeFakeKey } from "../../dev/services/key-service.ts";
import { orgKeyStateSchema } from "../../src/modules/keys/schemas.ts";
import { connectMember } from "./chat.ts";
import { uploadFile } from "./files.ts";
import { createVaultKey } from "./vault.ts";

const { TEST_VAULT_URL } = process.env;

/** With `TEST_VAULT_URL` set, a server that is started with this uses keys in that Vault. */
export const KEY_SERVICE_ENVIRONMENT = {
    LOG_LEVEL: "silent",
    OUTBOUND_ALLOWED_ORIGINS: TEST_VAULT_URL,
};

/** A Transit key, and what the org's IT staff can do to it in the key service. */
export interface TestKey {
    connection: TransitKey;
    deleteKey: () => Promise<unknown>;
    issueToken: () => Promise<string>;
    /** Raises `min_decryption_version` to the latest version. */
    retireOldVersions: () => Promise<unknown>;
    revokeToken: () => Promise<unknown>;
    rotateKey: () => Promise<unknown>;
    setAccess: (isGranted: boolean) => Promise<unknown>;
    /** The service stays sealed until the test ends. */
    sealService: () => Promise<unknown>;
}

export function createTestKey(server: DevServer): Promise<TestKey> {
    const name = randomUUID();
    const { OUTBOUND_ALLOWED_ORIGINS } = server.context.config;
    return TEST_VAULT_URL !== undefined && OUTBOUND_ALLOWED_ORIGINS.includes(TEST_VAULT_URL)
        ? createVaultKey(TEST_VAULT_URL, name)
        : Promise.resolve(createFakeKey(server, name));
}

/** Moves the admin's org to a new Transit key, and waits until the rewrap has finished. */
export async function connectTestKey(server: DevServer, admin: TestMember): Promise<TestKey> {
    const key = await createTestKey(server);
    await admin.http.put("/org-key/byok").send(key.connection).expect(200);
    await waitForRewrap(admin);
    return key;
}

/** Creates an org on a Transit key, with a file from before the key was connected. */
export async function createByokOrg(
    server: DevServer,
): Promise<{ admin: ChatMember; filePath: string; key: TestKey }> {
    const admin = await connectMember(server, { role: "admin" });
    const file = await uploadFile(admin, "content");
    return { admin, filePath: `/files/${file.id}`, key: await connectTestKey(server, admin) };
}

export async function getKeyState(admin: TestMember): Promise<OrgKeyState> {
    return orgKeyStateSchema.parse((await admin.http.get("/org-key").expect(200)).body);
}

export async function waitForRewrap(admin: TestMember): Promise<void> {
    await expect.poll(() => getKeyState(admin)).toMatchObject({ rewrap: null });
}

function createFakeKey(server: DevServer, name: string): TestKey {
    const connection = describeFakeKey(name);
    const key = server.services.keyService.getKey(name);
    const updateKey = (values: Partial<typeof key>) => Promise.resolve(Object.assign(key, values));
    return {
        connection,
        deleteKey: () => updateKey({ state: "deleted" }),
        issueToken: () => Promise.resolve(connection.token + randomUUID()),
        retireOldVersions: () => updateKey({ minDecryptionVersion: key.latestVersion }),
        revokeToken: () => updateKey({ revokedTokens: new Set([connection.token]) }),
        rotateKey: () => updateKey({ latestVersion: key.latestVersion + 1 }),
        setAccess: (isGranted) => updateKey({ state: isGranted ? "available" : "revoked" }),
        sealService: () => updateKey({ state: "sealed" }),
    };
}
