import type { AuthorizationCases } from "../authorization-case.ts";

import { auditCases } from "./audit.ts";
import { calendarCases } from "./calendar.ts";
import { callCases } from "./calls.ts";
import { chatCases } from "./chat.ts";
import { deviceCases } from "./devices.ts";
import { driveCases } from "./drive.ts";
import { fileCases } from "./files.ts";
import { gdprCases } from "./gdpr.ts";
import { healthCases } from "./health.ts";
import { invitationCases } from "./invitations.ts";
import { keyCases } from "./keys.ts";
import { mailCases } from "./mail.ts";
import { memberCases } from "./members.ts";
import { mlsCases } from "./mls.ts";
import { notificationCases } from "./notifications.ts";
import { orgCases } from "./orgs.ts";
import { passwordCases } from "./passwords.ts";
import { presenceCases } from "./presence.ts";
import { sessionCases } from "./sessions.ts";
import { ssoCases } from "./sso.ts";
import { taskCases } from "./tasks.ts";

export const authorizationCases: AuthorizationCases = {
    ...auditCases,
    ...calendarCases,
    ...callCases,
    ...chatCases,
    ...deviceCases,
    ...driveCases,
    ...fileCases,
    ...gdprCases,
    ...healthCases,
    ...invitationCases,
    ...mailCases,
    ...keyCases,
    ...memberCases,
    ...mlsCases,
    ...notificationCases,
    ...orgCases,
    ...passwordCases,
    ...presenceCases,
    ...sessionCases,
    ...ssoCases,
    ...taskCases,
};
