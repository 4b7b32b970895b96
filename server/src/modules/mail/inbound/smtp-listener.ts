import type { SMTPServerDataStream, SMTPServerSession } from "smtp-server";

import type { ServerContext } from "../../../context.ts";
import type { BoundListener } from "../../../http/listen.ts";

import { domainToASCII } from "node:url";

import { SMTPServer } from "smtp-server";

import { listenOnPort } from "../../../http/listen.ts";
import { OperatorError } from "../../../operator-error.ts";
import { getSmtpHostname } from "../dependencies.ts";
import {
    MAX_INBOUND_MESSAGE_BYTES,
    MAX_RECIPIENT_COUNT,
    MAX_SMTP_CONNECTION_COUNT,
} from "../limits.ts";
import { findRecipients } from "../mailbox/mailbox.ts";
import { checkDmarc } from "./authentication.ts";
import { receiveMessage } from "./receive.ts";
import { SmtpError } from "./smtp-error.ts";

const CLOSE_TIMEOUT_MS = 10_000;

export async function startSmtpListener(
    context: ServerContext,
    port: number,
): Promise<BoundListener> {
    const { config, logger, smtpCertificate } = context;
    if (smtpCertificate === null) {
        throw new OperatorError("SMTP_PORT requires SMTP_TLS_CERT_FILE and SMTP_TLS_KEY_FILE.");
    }

    /** An unexpected failure is temporary, so that the sending server keeps the message. */
    function sendReply(work: Promise<void>, callback: (error?: Error) => void): void {
        work.then(
            () => callback(),
            (error: unknown) => {
                if (error instanceof SmtpError) {
                    callback(error);
                    return;
                }
                logger.warn({ err: error }, "Inbound mail was deferred");
                callback(new SmtpError(451, "Temporary failure, try again later"));
            },
        );
    }

    const server = new SMTPServer({
        ...smtpCertificate,
        closeTimeout: CLOSE_TIMEOUT_MS,
        disabledCommands: ["AUTH"],
        disableReverseLookup: true,
        logger: false,
        maxAllowedUnauthenticatedCommands: false,
        maxClients: MAX_SMTP_CONNECTION_COUNT,
        maxRecipients: MAX_RECIPIENT_COUNT,
        name: getSmtpHostname(config),
        size: MAX_INBOUND_MESSAGE_BYTES,
        onRcptTo({ address }, _session, callback) {
            sendReply(assertRecipientExists(context, address), callback);
        },
        onData(stream, session, callback) {
            sendReply(receiveData(context, stream, session), callback);
        },
    });
    server.on("error", (error) => {
        logger.info({ reason: error.message }, "An SMTP connection failed");
    });
    const options = {
        host: config.SMTP_HOST ?? config.HOST,
        port,
        variableName: "SMTP_PORT",
    };
    return {
        port: await listenOnPort(server.server, options),
        close: () => new Promise((resolve) => server.close(resolve)),
    };
}

/** smtp-server decodes a Punycode domain, while members' addresses are stored in ASCII. */
function encodeDomain(email: string): string {
    return email.replace(/(?<=@)[^@]+$/, (domain) => domainToASCII(domain));
}

async function assertRecipientExists({ database }: ServerContext, email: string): Promise<void> {
    if ((await findRecipients(database, [encodeDomain(email)])).length === 0) {
        throw new SmtpError(550, "No such mailbox, and this server does not relay");
    }
}

async function receiveData(
    context: ServerContext,
    stream: SMTPServerDataStream,
    { envelope, hostNameAppearsAs, remoteAddress }: SMTPServerSession,
): Promise<void> {
    const source = await readSource(stream);
    const message = await context.parseMail(source);
    if (message === null) {
        throw new SmtpError(554, "The message has too many parts or headers, or cannot be parsed");
    }
    const client = {
        helo: hostNameAppearsAs,
        ip: remoteAddress,
        sender: envelope.mailFrom ? envelope.mailFrom.address : "",
    };
    const verdict = await checkDmarc(context, { from: message.fields.from, source }, client);
    const recipients = await findRecipients(
        context.database,
        envelope.rcptTo.map(({ address }) => encodeDomain(address)),
    );
    await receiveMessage(context, { message, recipients, verdict });
}

/** Reads to the end even past the limit, because the reply has to follow the final dot. */
async function readSource(stream: SMTPServerDataStream): Promise<Buffer> {
    const chunks: Buffer[] = [];
    for await (const chunk of stream as AsyncIterable<Buffer>) {
        if (!stream.sizeExceeded) {
            chunks.push(chunk);
        }
    }
    if (stream.sizeExceeded) {
        throw new SmtpError(552, `The message exceeds ${MAX_INBOUND_MESSAGE_BYTES} bytes`);
    }
    return Buffer.concat(chunks);
}
