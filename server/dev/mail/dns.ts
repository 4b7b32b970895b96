import type { DNSResolver } from "mailauth";

/** Answers from `txtRecords`, by name, so that development and tests send no DNS query. */
export function createLocalResolver(txtRecords: Map<string, string>): DNSResolver {
    return (name, recordType) => {
        const record = recordType === "TXT" ? txtRecords.get(name) : undefined;
        if (record === undefined) {
            const error = new Error(`${name} has no ${recordType} record`);
            return Promise.reject(Object.assign(error, { code: "ENOTFOUND" }));
        }
        return Promise.resolve([[record]]);
    };
}
