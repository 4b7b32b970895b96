import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { defineJobHandler } from "../../jobs/job.ts";
import { createDownloadRecorder } from "../audit/index.ts";
import { sendEventMail } from "./itip/send-event-mail.ts";
import { findOwnMailId } from "./mailbox/policy.ts";
import { relayJob } from "./outbound/queue.ts";
import { relayOutgoingMail } from "./outbound/relay-worker.ts";
import { createMailDataHandler } from "./personal-data.ts";
import { createMailRetentionRules } from "./retention.ts";
import { createMailRoutes } from "./routes.ts";

export function createMailModule(context: ServerContext): ServerModule {
    return {
        personalData: createMailDataHandler(context),
        retentionRules: createMailRetentionRules(context),
        routes: createMailRoutes(context),
        jobHandlers: [defineJobHandler(relayJob, ({ id }) => relayOutgoingMail(context, id))],
        fileAccessPolicy: {
            referrerType: "mail",
            findReadableReferrer: (caller, ids) => findOwnMailId(context.database, caller, ids),
            recordRead: createDownloadRecorder(context, "file.download_attachment"),
        },
        eventChangeListener: (transaction, cipher, change) =>
            sendEventMail(context, transaction, cipher, change),
        portListener: {
            variableName: "SMTP_PORT",
            async listen(port) {
                // The listener's libraries take 14 MB of heap, which a process without it saves.
                const { startSmtpListener } = await import("./inbound/smtp-listener.ts");
                return startSmtpListener(context, port);
            },
        },
    };
}
