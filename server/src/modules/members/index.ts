export { changeMemberRole, deactivateMember, reactivateMember } from "./administration.ts";
export { announceDirectoryChange, findMemberByEmail } from "./directory.ts";
export { createMembersModule } from "./module.ts";
export { assertActiveMembers } from "./policy.ts";
export { displayNameSchema, MAX_DISPLAY_NAME_LENGTH, memberRoleSchema } from "./schemas.ts";
