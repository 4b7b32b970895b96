import type { MailMessage } from "@kontor/client/api";

import type { Screen, Step } from "../screen";

import { longPress, signInApi, waitForText } from "../actions";
import { openPatchedScreen, refuseWrites, UNPICTURED_EMAIL } from "../server-states";

const path = "/mail";
const OPEN_INBOX: Step = ["radio", "mail:folder.inbox"];
const OPEN_JUNK: Step = ["radio", "mail:folder.junk"];
const OPEN_MESSAGE: Step[] = [OPEN_INBOX, ["button", "Dictation for"]];
const OPEN_FORGED_MESSAGE: Step[] = [OPEN_JUNK, ["button", "Your mailbox is almost full"]];
const OPEN_DRAFT: Step[] = [
    ["radio", "mail:folder.drafts"],
    ["button", "Training day"],
];
const OPEN_ROW_MENU: Step[] = [OPEN_INBOX, longPress("Conference travel")];

const pressBodyLink: Step = async ({ page }) => {
    await page.locator("iframe").contentFrame().getByRole("link").click();
    // Takes the focus out of the frame, where the Escape key would not reach the app.
    await page.getByRole("alertdialog").getByRole("heading").click();
};

const sendToUnknownAddress: Step = async (device) => {
    const api = await signInApi(device, UNPICTURED_EMAIL);
    await api.sendMail(crypto.randomUUID(), {
        operationId: crypto.randomUUID(),
        subject: "Beds for May",
        to: [{ email: "nobody@klinikum.example", name: "" }],
    });
};

export const mailScreens: Screen[] = [
    {
        name: "mail-inbox",
        path,
        steps: [OPEN_INBOX],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/mail$/,
    },
    ...["sent", "drafts", "archive", "junk", "trash"].map((folder): Screen => ({
        name: `mail-${folder}`,
        path,
        steps: [["radio", `mail:folder.${folder}`]],
        states: ["filled", "empty"],
    })),
    { name: "mail-empty-junk", path, steps: [OPEN_JUNK, ["button", "mail:junk.empty"]] },
    { name: "mail-row-actions", path, steps: OPEN_ROW_MENU },
    {
        name: "mail-selection",
        path,
        steps: [
            ...OPEN_ROW_MENU,
            ["button", "common:selection.start"],
            ["checkbox", "Dictation for"],
        ],
        cleanupSteps: [OPEN_INBOX],
    },
    {
        name: "mail-message",
        path,
        steps: OPEN_MESSAGE,
        states: ["filled", "offline"],
        apiPath: /^\/mail\//,
    },
    {
        name: "mail-message-details",
        path,
        steps: [...OPEN_MESSAGE, ["button", "Francesca Bianchi"]],
    },
    { name: "mail-message-actions", path, steps: [...OPEN_MESSAGE, ["button", "common:options"]] },
    { name: "mail-invitation", path, steps: [OPEN_INBOX, ["button", "Data protection audit"]] },
    { name: "mail-forged", path, steps: OPEN_FORGED_MESSAGE },
    {
        name: "mail-reduced",
        ...openPatchedScreen<MailMessage>(
            path,
            /^\/mail\/[\da-f-]+$/,
            (mail) => ({ ...mail, isReduced: true }),
            ...OPEN_MESSAGE,
        ),
    },
    {
        name: "mail-link",
        path,
        steps: [...OPEN_FORGED_MESSAGE, pressBodyLink],
    },
    { name: "mail-reply", path, steps: [...OPEN_MESSAGE, ["button", "mail:respond.replyAll"]] },
    { name: "mail-forward", path, steps: [...OPEN_MESSAGE, ["button", "mail:respond.forward"]] },
    {
        name: "mail-draft",
        path,
        steps: OPEN_DRAFT,
        states: ["filled", "offline"],
        apiPath: /^\/mail\//,
    },
    {
        name: "mail-discard-draft",
        path,
        steps: [...OPEN_DRAFT, ["button", "mail:compose.discard"]],
    },
    { name: "mail-search-start", path: "/mail-search" },
    {
        name: "mail-search",
        path: "/mail-search",
        steps: [["searchbox", "", "anna"]],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/mail\/search$/,
    },
    { name: "mail-compose", path: "/new-mail", states: ["filled", "offline"] },
    { name: "mail-attach", path: "/new-mail", steps: [["button", "files:attach"]] },
    {
        name: "mail-compose-invalid",
        path: "/new-mail?to=eva@outside.example,max@outside",
        steps: [["button", "mail:compose.send"]],
    },
    {
        name: "mail-no-subject",
        path: "/new-mail?to=eva@outside.example",
        steps: [["button", "mail:compose.send"]],
    },
    {
        name: "mail-recipient",
        path: "/new-mail?to=eva@outside.example",
        steps: [["button", "eva@outside.example"]],
    },
    {
        name: "mail-suggestions",
        path: "/new-mail",
        cleanupSteps: [
            ["button", "mail:compose.discard"],
            ["button", "common:discard$"],
        ],
        steps: [["textbox", "mail:field.to", "ma"]],
    },
    {
        name: "mail-signature",
        path: "/settings/signature",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/mailbox$/,
    },
    {
        name: "mail-undelivered",
        path,
        email: UNPICTURED_EMAIL,
        steps: [sendToUnknownAddress, ["button", "Beds for May"]],
    },
    {
        name: "mail-refused",
        path,
        isIsolated: true,
        expectedFailure: /status of 400/,
        steps: [
            refuseWrites(/^\/mail\//, 400, "too_many_recipients"),
            ...OPEN_DRAFT,
            ["button", "mail:compose.send"],
            waitForText("mail:refused_one"),
        ],
    },
];
