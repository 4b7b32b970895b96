import { modalScreenOptions } from "../../components";
import { renderAdminLayout } from "./AdminGuard";
import { AdminScreen } from "./AdminScreen";
import { AuditLogScreen } from "./audit/AuditLogScreen";
import { InviteMembersScreen } from "./members/InviteMembersScreen";
import { MemberDetailsScreen } from "./members/MemberDetailsScreen";
import { MembersScreen } from "./members/MembersScreen";

const adminOnly = { layout: renderAdminLayout };

export const adminMoreScreens = {
    Admin: { ...adminOnly, linking: "admin", screen: AdminScreen },
    Members: { ...adminOnly, linking: "admin/members", screen: MembersScreen },
    MemberDetails: { ...adminOnly, linking: "admin/members/:userId", screen: MemberDetailsScreen },
    AuditLog: { ...adminOnly, linking: "admin/audit", screen: AuditLogScreen },
};

export const adminScreens = {
    InviteMembers: {
        ...adminOnly,
        linking: "admin/invite",
        options: modalScreenOptions,
        screen: InviteMembersScreen,
    },
};
