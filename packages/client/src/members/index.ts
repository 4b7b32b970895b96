export { createDirectoryService } from "./directory-service";
export { memberMigrations } from "./member-table";
export {
    ACCOUNT_KEY,
    useAccount,
    useAcknowledgePasswordReset,
    useChangePassword,
    useUpdateProfile,
} from "./use-account";
export { useDevices, useRevokeDevice } from "./use-devices";
export {
    useDirectorySync,
    useErasedMemberName,
    useMember,
    useMembersById,
    useMemberSearch,
} from "./use-members";
export { usePhotoUri, useSetProfilePhoto } from "./use-photo";
