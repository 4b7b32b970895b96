import type { AuditVerification } from "@kontor/client/api";

import type { Screen, Step } from "../screen";

import { openPatchedScreen } from "../server-states";
import { adminMemberScreens } from "./admin-members";
import { adminSecurityScreens } from "./admin-security";

const OPEN_PERIODS: Step = ["button", "privacy:retention.message.title"];

function addChainFault(verification: AuditVerification): AuditVerification {
    return { ...verification, fault: { kind: "altered", sequenceNumber: 12 } };
}

export const adminScreens: Screen[] = [
    ...adminMemberScreens,

    {
        name: "admin-menu",
        path: "/admin",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/(org-key|sso|org\/retention)$/,
    },
    { name: "admin-forbidden", path: "/admin", email: "marek.kowalski@klinikum.example" },
    {
        name: "admin-retention",
        path: "/admin/retention",
        states: ["filled", "offline"],
        apiPath: /^\/org\/retention$/,
    },
    { name: "admin-retention-period", path: "/admin/retention", steps: [OPEN_PERIODS] },
    {
        name: "admin-retention-confirm",
        path: "/admin/retention",
        steps: [OPEN_PERIODS, ["radio", "30"]],
    },
    {
        name: "admin-audit-log",
        path: "/admin/audit",
        emptySteps: [
            ["button", "audit:filter.anyAction"],
            ["radio", "audit:actions.settings.sso.name"],
        ],
        states: ["filled", "offline"],
        apiPath: /^\/audit/,
    },
    { name: "admin-audit-entry", path: "/admin/audit", steps: [["button", "auth.sign_in"]] },
    { name: "admin-audit-user", path: "/admin/audit", steps: [["button", "audit:filter.anyUser"]] },
    {
        name: "admin-audit-action",
        path: "/admin/audit",
        steps: [["button", "audit:filter.anyAction"]],
    },
    { name: "admin-audit-date", path: "/admin/audit", steps: [["button", "audit:filter.anyDate"]] },
    {
        name: "admin-audit-altered",
        ...openPatchedScreen(
            "/admin/audit",
            /^\/audit\/verification$/,
            addChainFault,
            ["button", "audit:filter.anyDate"],
            ["radio", "audit:filter.otherPeriod"],
        ),
    },
    ...adminSecurityScreens,
];
