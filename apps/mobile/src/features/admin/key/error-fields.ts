/** The field beside which each failure of the key service appears. */
export const FIELD_BY_ERROR_CODE = {
    key_access_denied: "token",
    key_service_timeout: "serviceUrl",
    key_service_unreachable: "serviceUrl",
    key_unusable: "serviceUrl",
    origin_not_allowed: "serviceUrl",
} as const;
