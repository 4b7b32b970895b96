import type { ServerContext } from "../../../context.ts";
import type { MailAddress } from "../schemas.ts";

import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { authenticate } from "mailauth";

const CHUNK_BYTES = 64 * 1024;

/** What the SMTP session says about the sending server. */
export interface SmtpClient {
    helo: string;
    ip: string;
    /** The MAIL FROM address, which is empty for a bounce. */
    sender: string;
}

export type DmarcVerdict = "fail" | "none" | "pass";

/** Checks SPF and DKIM, and their alignment with the From header. A DNS failure gives `none`. */
export async function checkDmarc(
    { resolveDns }: ServerContext,
    { from, source }: { from: MailAddress; source: Buffer },
    client: SmtpClient,
): Promise<DmarcVerdict> {
    if (from.email === "" && from.name.includes("@")) {
        // The member would read the name as the sender's address, which DMARC does not cover.
        return "fail";
    }
    const { dmarc, dmarcSkipReason } = await authenticate(Readable.from(splitSource(source)), {
        ...client,
        disableArc: true,
        disableBimi: true,
        resolver: resolveDns,
    });
    if (!dmarc) {
        // A second author would otherwise exempt a forged first one from the check.
        return dmarcSkipReason === "no-author-domain" ? "none" : "fail";
    }
    const { result } = dmarc.status;
    return result === "pass" || result === "fail" ? result : "none";
}

/** Returns to the event loop after each chunk, so that a large message stalls no other request. */
async function* splitSource(source: Buffer): AsyncGenerator<Buffer> {
    for (let offset = 0; offset < source.length; offset += CHUNK_BYTES) {
        yield source.subarray(offset, offset + CHUNK_BYTES);
        await setImmediate();
    }
}
