import type { ServerContext } from "../../../context.ts";
import type { MailAddress } from "../schemas.ts";

import { authenticate } from "mailauth";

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
    const { dmarc, dmarcSkipReason } = await authenticate(source, {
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
