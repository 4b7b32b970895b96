import { modalScreenOptions } from "../../components";
import { renderAdminLayout } from "./AdminGuard";
import { AdminScreen } from "./AdminScreen";
import { AuditLogScreen } from "./audit/AuditLogScreen";
import { EraseMemberScreen } from "./erasure/EraseMemberScreen";
import { ConnectKeyScreen } from "./key/ConnectKeyScreen";
import { OrgKeyScreen } from "./key/OrgKeyScreen";
import { ReplaceKeyTokenScreen } from "./key/ReplaceKeyTokenScreen";
import { InviteMembersScreen } from "./members/InviteMembersScreen";
import { MemberDetailsScreen } from "./members/MemberDetailsScreen";
import { MembersScreen } from "./members/MembersScreen";
import { RetentionScreen } from "./retention/RetentionScreen";
import { SsoScreen } from "./sso/SsoScreen";
import { SsoSetupScreen } from "./sso/SsoSetupScreen";

const adminOnly = { layout: renderAdminLayout };
const adminForm = { ...adminOnly, options: modalScreenOptions };

export const adminMoreScreens = {
    Admin: { ...adminOnly, linking: "admin", screen: AdminScreen },
    Members: { ...adminOnly, linking: "admin/members", screen: MembersScreen },
    MemberDetails: { ...adminOnly, linking: "admin/members/:userId", screen: MemberDetailsScreen },
    OrgKey: { ...adminOnly, linking: "admin/key", screen: OrgKeyScreen },
    Sso: { ...adminOnly, linking: "admin/sso", screen: SsoScreen },
    Retention: { ...adminOnly, linking: "admin/retention", screen: RetentionScreen },
    AuditLog: { ...adminOnly, linking: "admin/audit", screen: AuditLogScreen },
};

export const adminScreens = {
    InviteMembers: { ...adminForm, linking: "admin/invite", screen: InviteMembersScreen },
    ConnectKey: { ...adminForm, screen: ConnectKeyScreen },
    ReplaceKeyToken: { ...adminForm, screen: ReplaceKeyTokenScreen },
    SsoSetup: { ...adminForm, screen: SsoSetupScreen },
    EraseMember: { ...adminForm, screen: EraseMemberScreen },
};
