import type { OrgKeyState, SsoState } from "@kontor/client/api";

import type { Screen, Step } from "../screen";

import { openPatchedScreen } from "../server-states";

const path = "/admin/key";
const CONNECT_KEY: Step = ["button", "orgKey:connect.another"];
const SET_UP_SSO: Step = ["button", "sso:empty.action"];

function openKey(changes: Partial<OrgKeyState>): Omit<Screen, "name"> {
    return openPatchedScreen<OrgKeyState>(path, /^\/org-key$/, (key) => ({ ...key, ...changes }));
}

function openSso(ssoEnabled: boolean, ...steps: Step[]): Omit<Screen, "name"> {
    const provider = {
        clientId: "kontor",
        createsMembers: false,
        issuer: "https://login.klinikum.example",
        testedAt: new Date().toISOString(),
    };
    return openPatchedScreen<SsoState>(
        "/admin/sso",
        /^\/sso$/,
        () => ({ provider, ssoEnabled }),
        ...steps,
    );
}

export const adminSecurityScreens: Screen[] = [
    { name: "admin-key", path, states: ["filled", "empty", "offline"], apiPath: /^\/org-key$/ },
    { name: "admin-rotate-key", path, steps: [["button", "orgKey:rotate.action"]] },
    { name: "admin-disconnect-key", path, steps: [["button", "orgKey:disconnect.action"]] },
    { name: "admin-connect-key", path, steps: [CONNECT_KEY], states: ["filled", "offline"] },
    {
        name: "admin-connect-key-invalid",
        path,
        steps: [CONNECT_KEY, ["button", "orgKey:connect.submit"]],
    },
    {
        name: "admin-replace-token",
        path,
        steps: [["button", "orgKey:token.title"]],
        states: ["filled", "offline"],
    },
    { name: "admin-sso", path: "/admin/sso", states: ["empty"], apiPath: /^\/sso$/ },
    {
        name: "admin-sso-setup",
        path: "/admin/sso",
        steps: [SET_UP_SSO],
        states: ["filled", "offline"],
    },
    {
        name: "admin-sso-setup-invalid",
        path: "/admin/sso",
        steps: [SET_UP_SSO, ["button", "sso:setup.submit"]],
    },
    {
        name: "admin-key-unreachable",
        ...openKey({
            byokStatus: "unreachable",
            failureCode: "key_access_denied",
            rewrap: { remainingCount: 740, totalCount: 1200 },
        }),
    },
    { name: "admin-sso-enabled", ...openSso(true), states: ["filled", "offline"] },
    { name: "admin-sso-confirm", ...openSso(false, ["switch", "sso:required.title"]) },
];
