export { changeMemberRole, deactivateMember, reactivateMember } from "./administration.ts";
export {
    announceDirectoryChange,
    findMemberByEmail,
    getDefaultDisplayName,
    getMember,
} from "./directory.ts";
export { changeMember } from "./member-change.ts";
export { createMembersModule } from "./module.ts";
export { anonymizeMember } from "./personal-data.ts";
export { assertActiveMembers } from "./policy.ts";
export { displayNameSchema, memberRoleSchema } from "./schemas.ts";
