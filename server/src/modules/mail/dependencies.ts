import type { DNSResolver } from "mailauth";
import type { SecureContextOptions } from "node:tls";
import type { Transporter } from "nodemailer";

import type { Config } from "../../config.ts";
import type { MessageParser } from "./inbound/parser-thread.ts";

import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { createTransport } from "nodemailer";

import { OperatorError } from "../../operator-error.ts";
import { createThreadedParser } from "./inbound/parser-thread.ts";
import { RELAY_TIMEOUT_MS } from "./limits.ts";

export interface MailDependencies {
    /** Null without SMTP_URL. */
    mailRelay: Pick<Transporter, "sendMail"> | null;
    /** By sender domain. */
    dkimKeys: Map<string, string>;
    parseMail: MessageParser;
    /** Replaces the system's resolver in the SPF, DKIM and DMARC checks. */
    resolveDns?: DNSResolver;
    smtpCertificate: Pick<SecureContextOptions, "cert" | "key"> | null;
}

export function createMailDependencies(config: Config): MailDependencies {
    const { DKIM_KEY_DIRECTORY, SMTP_TLS_CERT_FILE, SMTP_TLS_KEY_FILE, SMTP_URL } = config;
    const mailRelay = SMTP_URL
        ? createTransport({
              url: SMTP_URL,
              name: getSmtpHostname(config),
              connectionTimeout: RELAY_TIMEOUT_MS,
              greetingTimeout: RELAY_TIMEOUT_MS,
              disableFileAccess: true,
              disableUrlAccess: true,
          })
        : null;
    try {
        return {
            mailRelay,
            dkimKeys: new Map(DKIM_KEY_DIRECTORY ? readDkimKeys(DKIM_KEY_DIRECTORY) : []),
            parseMail: createThreadedParser(),
            smtpCertificate:
                SMTP_TLS_CERT_FILE && SMTP_TLS_KEY_FILE
                    ? {
                          cert: readFileSync(SMTP_TLS_CERT_FILE),
                          key: readFileSync(SMTP_TLS_KEY_FILE),
                      }
                    : null,
        };
    } catch (error) {
        throw new OperatorError(
            `Cannot read DKIM_KEY_DIRECTORY, SMTP_TLS_CERT_FILE or SMTP_TLS_KEY_FILE (${String(error)}).`,
        );
    }
}

export function getSmtpHostname(config: Config): string {
    return config.SMTP_HOSTNAME ?? new URL(config.PUBLIC_URL).hostname;
}

function readDkimKeys(directory: string): [domain: string, privateKey: string][] {
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith(".pem"))
        .map((fileName) => [
            path.basename(fileName, ".pem"),
            readFileSync(path.join(directory, fileName), "utf8"),
        ]);
}
