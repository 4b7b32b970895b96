export { parseAddressList } from "./address-list";
export { createDayRange, type DayRange, getRecentDays } from "./day-range";
export { keyFormSchema, keyTokenFormSchema, ssoFormSchema } from "./form-schemas";
export { formatInvitationsCsv } from "./invitations-csv";
export {
    type AuditFilter,
    isAuditAction,
    useAuditEntries,
    useAuditVerification,
    useExportAuditLog,
} from "./use-audit-log";
export { useSetE2eDefault } from "./use-e2e-default";
export {
    useChangeMemberRole,
    useDeactivateMember,
    useInviteMembers,
    useIssueResetCode,
    useReactivateMember,
} from "./use-member-administration";
export {
    useConnectOrgKey,
    useDisconnectOrgKey,
    useOrgKey,
    useReplaceOrgKeyToken,
    useRotateOrgKey,
    useVerifyOrgKey,
} from "./use-org-key";
export { useSso, useTestSso, useUnlinkSsoIdentity, useUpdateSso } from "./use-sso";
