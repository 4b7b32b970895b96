import type { DB } from "../database/schema.generated.ts";

export interface DataSubject {
    orgId: string;
    userId: string;
}

export interface Erasure extends DataSubject {
    /** The member who inherits shared files, tasks and meetings. */
    heirId: string;
}

export interface ArchiveEntry {
    /** They can hold members' text: the archive makes each a valid and distinct file name. */
    pathSegments: string[];
    /** Returns null if the record does not exist by then, which omits the entry. */
    openContent: () => Promise<AsyncIterable<Uint8Array> | string | null>;
}

/** `archivePath` is the file or directory of the archive that holds the member's rows. */
type TableCoverage = ({ archivePath: string } | { omissionReason: string }) & {
    /** Why rows keep the member's id after the erasure. Without it, no row may. */
    keepReason?: string;
};

/** One module's part of a member's export and erasure. */
export interface PersonalDataHandler {
    /** The module's tables that reference a member. See test/gdpr/coverage.test.ts. */
    tables: Partial<Record<keyof DB, TableCoverage>>;
    listArchiveEntries?: (subject: DataSubject) => ArchiveEntry[] | Promise<ArchiveEntry[]>;
    /** Runs in a job, so it must be idempotent, and independent of the order of the modules. */
    eraseData?: (erasure: Erasure) => Promise<unknown>;
}

export function createJsonEntry(path: string, loadValue: () => Promise<unknown>): ArchiveEntry {
    return {
        pathSegments: path.split("/"),
        openContent: async () => JSON.stringify(await loadValue(), null, 2),
    };
}
