import type { Screen } from "../screen";

export const authScreens: Screen[] = [
    { name: "auth-sign-in", path: "/sign-in", states: ["signed-out"] },
    {
        name: "auth-unknown-org",
        path: "/sign-in",
        steps: [
            ["textbox", "auth:email.label", "anna@unknown.example"],
            ["button", "auth:continue"],
        ],
        states: ["signed-out"],
    },
    {
        name: "auth-password",
        path: "/sign-in",
        steps: [
            ["textbox", "auth:email.label", "anna.lindqvist@klinikum.example"],
            ["button", "auth:continue"],
        ],
        states: ["signed-out"],
    },
    {
        name: "auth-reset-password",
        path: "/sign-in",
        steps: [
            ["textbox", "auth:email.label", "anna.lindqvist@klinikum.example"],
            ["button", "auth:continue"],
            ["button", "auth:password.forgot"],
        ],
        states: ["signed-out"],
    },
    {
        name: "auth-sso",
        path: "/sign-in",
        steps: [
            ["textbox", "auth:email.label", "lena.vogt@hansabank.example"],
            ["button", "auth:continue"],
        ],
        states: ["signed-out"],
    },
    {
        name: "auth-paste-invitation",
        path: "/sign-in",
        steps: [["button", "auth:invitation.open"]],
        states: ["signed-out"],
    },
    { name: "auth-invalid-invitation", path: "/invite", states: ["signed-out"] },
    {
        name: "auth-guest",
        path: "/sign-in",
        steps: [["button", "auth:joinAsGuest"]],
        states: ["signed-out"],
    },
    {
        name: "auth-change-server",
        path: "/sign-in",
        steps: [["button", "auth:server.changeLabel"]],
        states: ["signed-out"],
    },
];
