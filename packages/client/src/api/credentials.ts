import type { ClientErrorCode } from "./api-error";

/** The access token that HTTP requests and the socket share. */
export interface Credentials {
    getAccessToken(): string;
    /** Epoch milliseconds on the device clock at which the access token should be replaced. */
    getRenewalTime(): number;
    /** Replaces the access token. Concurrent calls share one request. */
    refresh(): Promise<void>;
    /** Ends the session if `code` states that the server no longer accepts it. */
    reportErrorCode(code: ClientErrorCode): void;
}
