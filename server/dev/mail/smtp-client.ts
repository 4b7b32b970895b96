import type { SendMailOptions } from "nodemailer";

import { createTransport } from "nodemailer";

/** Delivers `message` to the dev server as an outside mail server would, over STARTTLS. */
export async function sendBySmtp(port: number, message: SendMailOptions): Promise<void> {
    const transport = createTransport({
        host: "127.0.0.1",
        name: "mx.sender.example",
        port,
        requireTLS: true,
        // The dev server presents the self-signed certificate of smtp-server.
        tls: { rejectUnauthorized: false },
        disableFileAccess: true,
        disableUrlAccess: true,
    });
    await transport.sendMail(message);
}
