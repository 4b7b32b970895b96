import type { SendMailOptions } from "nodemailer";

import type { ServerContext } from "../../../context.ts";
import type { FailedRecipient } from "../schemas.ts";
import type { OutgoingMessage } from "./queue.ts";

import { z } from "zod";

import { getEmailDomain } from "../../orgs/index.ts";
import { buildMimeOptions } from "../content/mime-options.ts";

const relayErrorSchema = z.object({
    code: z.string().optional(),
    recipient: z.string().optional(),
    response: z.string().optional(),
    responseCode: z.number().optional(),
});

/** Both the result and the error of `sendMail` list the refused recipients in this field. */
const outcomeSchema = z.object({ rejectedErrors: z.array(relayErrorSchema).optional() });

export interface Transmission extends OutgoingMessage {
    createdAt: Date;
    orgId: string;
}

/** Returns the recipients that the relay did not accept. `expired` marks a temporary failure. */
export async function transmitMessage(
    context: ServerContext,
    transmission: Transmission,
): Promise<FailedRecipient[]> {
    const { logger, mailRelay } = context;
    const { recipients } = transmission;
    if (mailRelay === null) {
        return recipients.map((email) => ({ email, reason: "no_relay", serverReply: null }));
    }
    const options = await buildMailOptions(context, transmission);
    try {
        return listRefusedRecipients(await mailRelay.sendMail(options)) ?? [];
    } catch (error) {
        const { code, response, responseCode } = relayErrorSchema.parse(error);
        // The reply text can quote an address, so it stays out of the log.
        logger.warn({ code, responseCode }, "The relay at SMTP_URL did not accept a message");
        return (
            listRefusedRecipients(error) ??
            recipients.map((recipient) => convertError({ code, recipient, response, responseCode }))
        );
    }
}

function listRefusedRecipients(outcome: unknown): FailedRecipient[] | undefined {
    return outcomeSchema.parse(outcome).rejectedErrors?.map(convertError);
}

/** A refused login or TLS handshake is the operator's to fix, so the message waits. */
function convertError(error: z.output<typeof relayErrorSchema>): FailedRecipient {
    const { code, recipient = "", response = null, responseCode = 500 } = error;
    const isPermanent = (code === "EENVELOPE" || code === "EMESSAGE") && responseCode >= 500;
    return {
        email: recipient,
        reason: isPermanent ? "rejected" : "expired",
        serverReply: response,
    };
}

async function buildMailOptions(
    context: ServerContext,
    { calendar, content, createdAt, orgId, recipients }: Transmission,
): Promise<SendMailOptions> {
    const domainName = getEmailDomain(content.from.email);
    const privateKey = context.dkimKeys.get(domainName);
    const keySelector = context.config.DKIM_SELECTOR;
    return {
        dkim: privateKey ? { domainName, keySelector, privateKey } : undefined,
        envelope: { from: content.from.email, to: recipients },
        date: createdAt,
        icalEvent: calendar,
        ...(await buildMimeOptions(context, orgId, content)),
    };
}
