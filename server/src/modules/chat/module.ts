import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { createAttachmentPolicy } from "./attachments/service.ts";
import { createBacklogWorker } from "./backlog/worker.ts";
import { createChannelRoutes } from "./channels/routes.ts";
import { createLeafRevocationListener } from "./e2e/revocation.ts";
import { createGroupRoutes } from "./e2e/routes.ts";
import { createEventRoutes } from "./events/routes.ts";
import { channelUpdateEvent, messageNewEvent, messageUpdateEvent } from "./events/schemas.ts";
import { createMemberStateRoutes } from "./member-state/routes.ts";
import { channelMuteEvent, channelReadEvent } from "./member-state/schemas.ts";
import { createMemberRoutes } from "./members/routes.ts";
import { channelMembershipEvent } from "./members/schemas.ts";
import { joinChannelRooms, verifyRoomsAfterJoins } from "./members/subscriptions.ts";
import { createMessageRoutes } from "./messages/routes.ts";
import { createMessageHandlers } from "./messages/socket-handlers.ts";
import { createChatDataHandler } from "./personal-data.ts";
import { createReactionHandler } from "./reactions/socket-handlers.ts";
import { createChatRetentionRules } from "./retention.ts";
import { createSearchRoute } from "./search/routes.ts";
import { createSendHandler } from "./sending/socket-handlers.ts";
import { createTypingHandler, typingUpdateEvent } from "./typing.ts";

export function createChatModule(context: ServerContext): ServerModule {
    verifyRoomsAfterJoins(context);
    return {
        personalData: createChatDataHandler(context),
        retentionRules: createChatRetentionRules(context),
        routes: [
            ...createChannelRoutes(context),
            ...createMemberRoutes(context),
            ...createMemberStateRoutes(context),
            ...createEventRoutes(context),
            ...createGroupRoutes(context),
            ...createMessageRoutes(context),
            createSearchRoute(context),
        ],
        socketHandlers: [
            createSendHandler(context),
            ...createMessageHandlers(context),
            createReactionHandler(context),
            createTypingHandler(context),
        ],
        serverEvents: [
            messageNewEvent,
            messageUpdateEvent,
            channelUpdateEvent,
            channelMembershipEvent,
            channelReadEvent,
            channelMuteEvent,
            typingUpdateEvent,
        ],
        fileAccessPolicy: createAttachmentPolicy(context),
        revocationListener: createLeafRevocationListener(context),
        onConnection: (socket) => joinChannelRooms(context, socket),
        ...createBacklogWorker(context),
    };
}
