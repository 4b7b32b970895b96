/** The authenticated member and device behind a request or socket event. */
export interface Caller {
    accessTokenExpiresAt: Date;
    deviceId: string;
    ipAddress: string | null;
    orgId: string;
    role: "admin" | "member";
    sessionId: string;
    userId: string;
}

/** Both functions throw an `ApiError` with status 401 when the session is not usable. */
export interface Authenticator {
    authenticateToken: (accessToken: string, ipAddress: string | null) => Promise<Caller>;
    /** Returns `caller` with its current role. */
    verifySession: (caller: Caller) => Promise<Caller>;
}
