import type { Action, Screen, Step } from "../screen";

import { openAppLink, signInApi } from "../actions";
import { SEEDED_PASSWORD } from "../device";
import { ADMIN_EMAIL } from "../visits";

const SSO_ADMIN_EMAIL = "lena.vogt@hansabank.example";

function submitEmail(email: string): Step[] {
    return [
        ["textbox", "auth:email.label", email],
        ["button", "auth:continue"],
    ];
}

const openInvitation: Action = async (device) => {
    const api = await signInApi(device, "tomas.novak@klinikum.example");
    const emails = ["ines.moreau@klinikum.example"];
    const { data } = await api.inviteMembers({ emails, role: "member" });
    await openAppLink(device, data.invitations[0]?.link ?? "");
};

export const authScreens: Screen[] = [
    { name: "auth-sign-in", path: "/sign-in", states: ["signed-out", "offline"] },
    {
        name: "auth-unknown-org",
        path: "/sign-in",
        steps: submitEmail("anna@unknown.example"),
        states: ["signed-out"],
        apiPath: /^\/auth\/discover$/,
    },
    {
        name: "auth-password",
        path: "/sign-in",
        steps: submitEmail(ADMIN_EMAIL),
        states: ["signed-out", "offline"],
    },
    {
        name: "auth-wrong-password",
        path: "/sign-in",
        steps: [
            ...submitEmail("marek.kowalski@klinikum.example"),
            ["textbox", "auth:password.label", `not ${SEEDED_PASSWORD}`],
            ["button", "auth:signIn"],
        ],
        states: ["signed-out"],
        apiPath: /^\/auth\/login$/,
    },
    {
        name: "auth-reset-password",
        path: "/sign-in",
        steps: [...submitEmail(ADMIN_EMAIL), ["button", "auth:password.forgot"]],
        states: ["signed-out", "offline"],
    },
    {
        name: "auth-sso",
        path: "/sign-in",
        steps: submitEmail(SSO_ADMIN_EMAIL),
        states: ["signed-out", "offline"],
    },
    {
        name: "auth-paste-invitation",
        path: "/sign-in",
        steps: [["button", "auth:invitation.open"]],
        states: ["signed-out", "offline"],
    },
    { name: "auth-invalid-invitation", path: "/invite", states: ["signed-out"] },
    {
        name: "auth-confirm-server",
        path: "/sign-in",
        steps: [openInvitation],
        states: ["signed-out", "offline"],
    },
    {
        name: "auth-account-setup",
        path: "/sign-in",
        steps: [openInvitation, ["button", "auth:server.confirm"]],
        states: ["signed-out", "offline"],
        apiPath: /^\/invitations\/preview$/,
    },
    { name: "auth-sign-out-required", path: "/invite", isIsolated: true },
    {
        name: "auth-guest",
        path: "/sign-in",
        steps: [["button", "auth:joinAsGuest"]],
        states: ["signed-out", "offline"],
    },
    {
        name: "auth-change-server",
        path: "/sign-in",
        steps: [["button", "auth:server.changeLabel"]],
        states: ["signed-out", "offline"],
    },
];
