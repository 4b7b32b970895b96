import { buffer } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import { listenOnPort } from "../../src/http/listen.ts";
import { SmtpError } from "../../src/modules/mail/index.ts";

/** Stands in for the operator's relay. It keeps messages in memory and forwards nothing. */
export interface RelaySink {
    url: string;
    messages: { recipients: string[]; source: string }[];
    /** SMTP reply codes by recipient address. An address that starts with `reject` gets 550. */
    replyCodes: Map<string, number>;
    close: () => Promise<void>;
}

export async function startRelaySink(): Promise<RelaySink> {
    const messages: RelaySink["messages"] = [];
    const replyCodes = new Map<string, number>();
    const server = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onRcptTo({ address }, _session, callback) {
            const code = address.startsWith("reject") ? 550 : replyCodes.get(address);
            callback(code === undefined ? null : new SmtpError(code, "Mailbox unavailable"));
        },
        onData(stream, { envelope }, callback) {
            const recipients = envelope.rcptTo.map(({ address }) => address);
            buffer(stream).then((source) => {
                messages.push({ recipients, source: source.toString() });
                callback();
            }, callback);
        },
    });
    const options = { host: "127.0.0.1", port: 0, variableName: "SMTP_URL" };
    return {
        url: `smtp://127.0.0.1:${await listenOnPort(server.server, options)}`,
        messages,
        replyCodes,
        close: () => new Promise((resolve) => server.close(resolve)),
    };
}
