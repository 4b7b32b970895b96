import type { TestMember } from "./test-org";

import axios from "axios";

interface InboundMail {
    subject: string;
    from?: string;
    text?: string;
    html?: string;
    icalEvent?: string;
    /** `content` is in base64. */
    attachments?: { filename: string; content: string; cid?: string }[];
}

/** Sends `member` a message from outside, over SMTP. */
export async function deliverMail(member: TestMember, mail: InboundMail): Promise<void> {
    await axios.post(`${member.serverUrl}/dev/mail/inbound`, {
        from: "Francesca Bianchi <francesca@outside.example>",
        to: member.email,
        ...mail,
    });
}

/** Returns the source of each message that the relay has received from `member`. */
export async function listRelayedMail(member: TestMember): Promise<string[]> {
    const { data } = await axios.get<{ source: string }[]>(`${member.serverUrl}/dev/mail/outbound`);
    return data.map(({ source }) => source).filter((source) => source.includes(member.email));
}
