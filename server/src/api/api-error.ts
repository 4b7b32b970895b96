import { z } from "zod";

const STATUS_BY_CODE = {
    // General
    invalid_request: 400,
    forbidden: 403,
    not_found: 404,
    payload_too_large: 413,
    org_key_unavailable: 423,
    rate_limited: 429,
    internal_error: 500,
    storage_full: 507,

    // Sessions
    unauthenticated: 401,
    token_expired: 401,
    session_expired: 401,
    device_revoked: 401,
    deactivated: 401,

    // Files
    checksum_mismatch: 400,
    file_name_too_long: 400,
    upload_incomplete: 409,
    file_too_large: 413,
    range_not_satisfiable: 416,

    // Drive
    folder_too_deep: 409,
    move_into_itself: 409,
    name_taken: 409,
    too_many_shares: 409,

    // Mail
    too_many_recipients: 400,
    mail_already_sent: 409,
    quoted_mail_deleted: 409,
    mail_too_large: 413,

    // Org key
    origin_not_allowed: 400,
    key_access_denied: 424,
    key_service_timeout: 424,
    key_service_unreachable: 424,
    key_unusable: 424,

    // Accounts
    invalid_credentials: 401,
    invalid_reset_code: 403,
    wrong_password: 403,
    invalid_invitation: 404,
    org_not_found: 404,
    last_admin: 409,
    member_not_active: 409,
    member_not_deactivated: 409,

    // Single sign-on
    sso_account_mismatch: 403,
    sso_denied: 403,
    sso_email_missing: 403,
    sso_not_invited: 403,
    sso_required: 403,
    sso_test_wrong_account: 403,
    sso_disabled: 409,
    sso_attempt_expired: 410,
    sso_client_rejected: 424,
    sso_failed: 424,
    sso_provider_unreachable: 424,

    // Calendar and tasks
    end_not_after_start: 400,
    invalid_recurrence: 400,
    too_many_attendees: 400,
    assignee_not_in_channel: 409,
    invalid_status_change: 409,
    too_many_exceptions: 409,

    // Chat
    channel_name_too_long: 400,
    message_too_long: 400,
    channel_full: 409,
    id_conflict: 409,
    message_deleted: 409,
    too_many_pins: 409,
    too_many_reactions: 409,

    // End-to-end encryption
    device_key_changed: 409,
    e2e_channel_full: 409,
    encryption_mismatch: 409,
    invalid_commit: 409,
    stale_epoch: 409,

    // Calls
    joined_elsewhere: 403,
    removed_from_call: 403,
    invalid_call_link: 404,
    call_link_inactive: 409,
    full: 409,
    screen_in_use: 409,
    call_declined: 410,
    call_ended: 410,
    call_link_expired: 410,
    call_link_revoked: 410,
    call_unanswered: 410,
    media_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export function isErrorCode(value: string): value is ErrorCode {
    return Object.hasOwn(STATUS_BY_CODE, value);
}

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_CODE)).meta({ id: "ErrorCode" });

export const errorResponseSchema = z
    .object({ code: errorCodeSchema, message: z.string() })
    .meta({ id: "ErrorResponse" });

/** A refusal that is sent to the caller. `message` must not contain member content or secrets. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly status: number;

    constructor(code: ErrorCode, message: string) {
        super(message);
        this.code = code;
        this.status = STATUS_BY_CODE[code];
    }
}
