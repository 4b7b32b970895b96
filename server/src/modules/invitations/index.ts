export { inviteMembers } from "./invite.ts";
export { createInvitationsModule } from "./module.ts";
