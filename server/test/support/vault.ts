import type { TestKey } from "./transit.ts";

import supertest from "supertest";
import { expect, onTestFinished } from "vitest";

/** Creates a key, and a token with the policy of docs/how-to/bring-your-own-key.md. */
export async function createVaultKey(serviceUrl: string, name: string): Promise<TestKey> {
    const { TEST_VAULT_ROOT_TOKEN = "", TEST_VAULT_UNSEAL_KEY } = process.env;
    const agent = supertest.agent(`${serviceUrl}/v1/`).set("X-Vault-Token", TEST_VAULT_ROOT_TOKEN);
    const keyRef = `transit/keys/${name}`;

    async function sendCommand(path: string, body: object = {}) {
        const response = await agent.post(path).send(body);
        expect(response.ok, response.text).toBe(true);
        return response;
    }

    function setAccess(isGranted: boolean) {
        const rules = [
            `transit/encrypt/${name}`,
            `transit/decrypt/${name}`,
            `${keyRef}/rotate`,
        ].map((path) => `path "${path}" { capabilities = ["${isGranted ? "update" : "deny"}"] }`);
        return sendCommand(`sys/policies/acl/${name}`, { policy: rules.join("\n") });
    }

    async function issueToken() {
        const { body } = await sendCommand("auth/token/create", {
            period: "72h",
            policies: [name],
        });
        return String(body.auth.client_token);
    }

    await sendCommand(keyRef);
    await setAccess(true);
    const token = await issueToken();
    return {
        connection: { keyRef, serviceUrl, token },
        async deleteKey() {
            await sendCommand(`${keyRef}/config`, { deletion_allowed: true });
            await agent.delete(keyRef).expect(204);
        },
        issueToken,
        async retireOldVersions() {
            const latestVersion = Number((await agent.get(keyRef)).body.data.latest_version);
            await sendCommand(`${keyRef}/config`, { min_decryption_version: latestVersion });
        },
        revokeToken: () => sendCommand("auth/token/revoke", { token }),
        rotateKey: () => sendCommand(`${keyRef}/rotate`),
        setAccess,
        async sealService() {
            await sendCommand("sys/seal");
            onTestFinished(async () => {
                await sendCommand("sys/unseal", { key: TEST_VAULT_UNSEAL_KEY });
            });
        },
    };
}
