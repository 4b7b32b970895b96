import type { TestMember } from "./test-org";

import axios from "axios";

/** A row of `messages`, with binary columns in base64. */
interface StoredMessage {
    ciphertext: string | null;
    encryptedBody: string | null;
    /** All that the server's keys reveal of the message, its events, reactions and files. */
    revealedText: string;
}

/** Reads the org's messages from the test server's database, oldest first. */
export async function readStoredMessages({
    orgId,
    serverUrl,
}: TestMember): Promise<StoredMessage[]> {
    return (await axios.get<StoredMessage[]>(`${serverUrl}/dev/orgs/${orgId}/messages`)).data;
}
