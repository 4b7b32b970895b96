export { changeMemberRole, deactivateMember, reactivateMember } from "./administration.ts";
export {
    announceDirectoryChange,
    findMemberByEmail,
    getDefaultDisplayName,
    getMember,
} from "./directory.ts";
export { createMembersModule } from "./module.ts";
export { assertActiveMembers } from "./policy.ts";
export { displayNameSchema, memberRoleSchema } from "./schemas.ts";
