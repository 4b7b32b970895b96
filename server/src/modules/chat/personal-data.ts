import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

import { eraseChatData } from "./erasure.ts";
import { CHANNELS_PATH, listChatEntries, MESSAGES_PATH, REACTIONS_PATH } from "./export.ts";

export function createChatDataHandler(context: ServerContext): PersonalDataHandler {
    return {
        tables: {
            channelEvents: {
                omissionReason: "The log repeats the changes that led to the exported state.",
                keepReason: "Devices need gapless sequence numbers and every MLS commit.",
            },
            channelMembers: {
                archivePath: CHANNELS_PATH,
                keepReason: "A DM keeps both members, so that the other can read their messages.",
            },
            channels: { archivePath: CHANNELS_PATH, keepReason: "A channel outlasts its creator." },
            messages: {
                archivePath: MESSAGES_PATH,
                keepReason: "A deleted message keeps its position and its replies.",
            },
            mlsLeaves: { omissionReason: "A row holds only a device's position in an MLS group." },
            reactions: { archivePath: REACTIONS_PATH },
        },
        listArchiveEntries: (subject) => listChatEntries(context, subject),
        eraseData: (erasure) => eraseChatData(context, erasure),
    };
}
