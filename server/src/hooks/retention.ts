export interface Expiry {
    /** Records from before this time have expired. */
    cutoff: Date;
    orgId: string;
}

/** Applies one period of an org's retention policy to one module's records. */
export interface RetentionRule {
    kind: "mail" | "message" | "trash";
    countExpired: (expiry: Expiry) => Promise<number>;
    deleteExpired: (expiry: Expiry) => Promise<void>;
}
