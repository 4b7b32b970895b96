import type { ChannelEvent } from "../api";
import type { FileService } from "../files";
import type { Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";
import type { ChannelActions } from "./channels/channel-actions";
import type { Drafts } from "./drafts/drafts";
import type { E2eContext } from "./e2e/e2e-context";
import type { E2eService } from "./e2e/e2e-service";
import type { MessageActions } from "./messages/message-actions";
import type { Presence } from "./presence/presence";
import type { CatchUp } from "./sync/catch-up";
import type { ChannelSync } from "./sync/channel-sync";
import type { Typing } from "./typing/typing";

import { createMlsDevice, eraseIdentity } from "../mls";
import { combineSubscriptions } from "../platform";
import { runInBackground } from "../platform";
import { createChannelActions } from "./channels/channel-actions";
import { createDrafts } from "./drafts/drafts";
import { createE2eService } from "./e2e/e2e-service";
import { deleteMessageExport } from "./e2e/export";
import { createProgressTracker } from "./e2e/progress";
import { createMessageActions } from "./messages/message-actions";
import { registerOutboxHandlers } from "./messages/outbox-handlers";
import { createPresence } from "./presence/presence";
import { updateChannel } from "./storage/channels";
import { advanceReadState } from "./storage/read-state";
import { createCatchUp } from "./sync/catch-up";
import { createChannelSync } from "./sync/channel-sync";
import { createTyping } from "./typing/typing";

/** A lost final event leaves no gap, so only a periodic request reveals it. */
const REFRESH_INTERVAL_MS = 60_000;

declare module "../session/session-context" {
    interface Services {
        chat: ChatService;
    }
}

interface ChatService extends SessionService {
    catchUp: CatchUp;
    channels: ChannelActions;
    drafts: Drafts;
    e2e: E2eService;
    messages: MessageActions;
    presence: Presence;
    sync: ChannelSync;
    typing: Typing;
}

export function createChatService(context: SessionContext, files: FileService): ChatService {
    const { platform, realtime } = context;
    const e2eContext: E2eContext = {
        ...context,
        device: createMlsDevice(context),
        files,
        progress: createProgressTracker(),
        onGroupBroken: (channelId) => e2e.scheduleGroupUpdate(channelId),
    };
    const sync = createChannelSync(e2eContext);
    const e2e = createE2eService(e2eContext, sync);
    const catchUp = createCatchUp(context, sync);
    const drafts = createDrafts(context);
    const presence = createPresence(context);
    const typing = createTyping(context);
    let unsubscribe: Unsubscribe | undefined;
    registerOutboxHandlers(context, sync, files, e2e);

    function refreshState(): void {
        // An acknowledgement proves that the socket has joined its rooms, so no event can fall
        // between the catch-up and the live events.
        const refresh = presence.refresh().finally(catchUp.run).then(e2e.maintainGroups);
        runInBackground(platform, "Refreshing chat", refresh);
    }

    function handleLifecycleChange(isForeground: boolean): void {
        if (isForeground) refreshState();
        else
            runInBackground(
                platform,
                "Suspending chat",
                drafts.flushDrafts().then(presence.refresh),
            );
    }

    return {
        catchUp,
        channels: createChannelActions(context, sync, e2e),
        drafts,
        e2e,
        messages: createMessageActions(context, drafts, files),
        presence,
        sync,
        typing,
        start() {
            runInBackground(
                platform,
                "Deleting an export",
                deleteMessageExport(platform.fileSystem),
            );
            const refreshTimer = setInterval(refreshState, REFRESH_INTERVAL_MS);
            unsubscribe = combineSubscriptions([
                () => clearInterval(refreshTimer),
                realtime.onConnect(refreshState),
                platform.lifecycle.subscribe(handleLifecycleChange),
                subscribeToChannelEvents(context, sync),
                presence.start(),
                typing.start(),
            ]);
            refreshState();
        },
        erase: () => eraseIdentity(platform),
        async stop() {
            unsubscribe?.();
            await drafts.flushDrafts();
        },
    };
}

function subscribeToChannelEvents(
    { database, platform, realtime }: SessionContext,
    sync: ChannelSync,
): Unsubscribe {
    function runHandler(task: Promise<unknown>): void {
        runInBackground(platform, "Applying a chat event", task);
    }

    function handleChannelEvent(event: ChannelEvent): void {
        runHandler(sync.receiveEvent(event));
    }

    return combineSubscriptions([
        realtime.on("message:new", handleChannelEvent),
        realtime.on("message:update", handleChannelEvent),
        realtime.on("channel:update", handleChannelEvent),
        realtime.on("channel:membership", ({ channelId }) =>
            runHandler(sync.syncChannel(channelId)),
        ),
        realtime.on("channel:read", ({ channelId, lastReadSequenceNumber }) =>
            runHandler(advanceReadState(database, channelId, lastReadSequenceNumber)),
        ),
        realtime.on("channel:mute", ({ channelId, isMuted }) =>
            runHandler(updateChannel(database, channelId, { isMuted: Number(isMuted) })),
        ),
    ]);
}
