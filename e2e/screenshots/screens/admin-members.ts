import type { Screen, Step } from "../screen";

import { signInApi, waitForText } from "../actions";
import { DISCARD_FORM } from "../form-steps";
import { UNKNOWN_ID } from "../server-states";
import { ADMIN_EMAIL } from "../visits";

const path = "/admin/members";
const OPEN_ACTIVE_MEMBER: Step = ["button", "Marek Kowalski"];
const OPEN_INVITED_MEMBER: Step = ["button", "ines.moreau@"];
const OPEN_DEACTIVATED_MEMBER: Step = ["button", "Peter Roth"];
const OPEN_ERASURE: Step[] = [OPEN_DEACTIVATED_MEMBER, ["button", "privacy:erasure.title"]];

function inviteAddresses(text: string): Omit<Screen, "name"> {
    return {
        path: "/admin/invite",

        steps: [
            ["textbox", "admin:invite.addresses", text],
            ["button", "admin:invite.submit"],
        ],
    };
}

/** Leaves the seeded members as they are. */
const eraseNewMember: Step = async (device) => {
    const api = await signInApi(device, ADMIN_EMAIL);
    const { data: account } = await api.getAccount();
    const { data } = await api.inviteMembers({ emails: ["temp@klinikum.example"], role: "member" });
    for (const { userId } of data.invitations) {
        await api.deactivateMember(userId);
        await api.eraseMember(userId, { heirId: account.member.id });
        await device.openPath(`${path}/${userId}`);
    }
};

export const adminMemberScreens: Screen[] = [
    { name: "admin-members", path, states: ["filled", "empty", "offline"], apiPath: /^\/members$/ },
    {
        name: "admin-members-search",
        path,
        steps: [["searchbox", "admin:members.search", "marek"]],
        cleanupSteps: [["button", "common:clear"]],
        states: ["filled", "empty"],
    },
    { name: "admin-member", path, steps: [OPEN_ACTIVE_MEMBER], states: ["filled", "offline"] },
    {
        name: "admin-missing-member",
        path: `${path}/${UNKNOWN_ID}`,
        apiPath: /^\/members$/,
    },
    { name: "admin-promote", path, steps: [OPEN_ACTIVE_MEMBER, ["switch", "people:role.admin"]] },
    {
        name: "admin-reset-code",
        path,
        steps: [OPEN_ACTIVE_MEMBER, ["button", "admin:resetCode.title"]],
    },
    {
        name: "admin-deactivate",
        path,
        steps: [OPEN_ACTIVE_MEMBER, ["button", "admin:deactivate.action"]],
    },
    { name: "admin-invited-member", path, steps: [OPEN_INVITED_MEMBER] },
    {
        name: "admin-renew-invitation",
        path,
        steps: [OPEN_INVITED_MEMBER, ["button", "admin:invite.renew"]],
    },
    {
        name: "admin-withdraw",
        path,
        steps: [OPEN_INVITED_MEMBER, ["button", "admin:withdraw.action"]],
    },
    { name: "admin-deactivated-member", path, steps: [OPEN_DEACTIVATED_MEMBER] },
    { name: "admin-erase-member", path, steps: OPEN_ERASURE, states: ["filled", "offline"] },
    { name: "admin-erase-confirm", path, steps: [...OPEN_ERASURE, ["button", "Anna Lindqvist"]] },
    {
        name: "admin-erased-member",
        path,
        steps: [eraseNewMember, waitForText("privacy:erasure.completed.title")],
    },
    { name: "admin-invite", path: "/admin/invite", states: ["filled", "offline"] },
    {
        name: "admin-invite-invalid",
        ...inviteAddresses("ines.moreau@klinikum.example\nLukas Berger"),
        cleanupSteps: DISCARD_FORM,
    },
    {
        name: "admin-invite-results",
        ...inviteAddresses(
            " Ines.Moreau@Klinikum.example; Lukas <lukas.berger@klinikum.example>, eva@outside.example",
        ),
    },
];
