import type { RelaySink } from "../mail/relay-sink.ts";

import { Router } from "express";
import { z } from "zod";

import { sendBySmtp } from "../mail/smtp-client.ts";

const messageSchema = z.object({
    from: z.string(),
    to: z.string(),
    subject: z.string(),
    text: z.string().optional(),
    html: z.string().optional(),
    icalEvent: z.string().optional(),
    attachments: z
        .array(
            z.object({
                filename: z.string(),
                content: z.base64().transform((text) => Buffer.from(text, "base64")),
                cid: z.string().optional(),
            }),
        )
        .optional(),
});

export function createMailControls(relaySink: RelaySink, getSmtpPort: () => number): Router {
    const router = Router();
    router.post("/mail/inbound", async (request, response) => {
        await sendBySmtp(getSmtpPort(), messageSchema.parse(request.body));
        response.json({});
    });
    router.get("/mail/outbound", (_request, response) => {
        response.json(relaySink.messages);
    });
    return router;
}
