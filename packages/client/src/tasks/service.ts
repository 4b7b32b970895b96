import type { TaskPage } from "../api";
import type { Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";

import { getErrorCode } from "../api";
import { combineSubscriptions } from "../platform";
import { getListKey, invalidateTasks, storeTask } from "./task-cache";

declare module "../session/session-context" {
    interface Services {
        tasks: SessionService;
    }
}

export function createTaskService(context: SessionContext): SessionService {
    const { api, outbox, queryClient, realtime } = context;
    let unsubscribe: Unsubscribe | undefined;

    outbox.registerHandler("task.create", {
        async send({ id: operationId, payload: { task } }) {
            const sourceMessageId = task.sourceMessage?.id;
            const { data } = await api.createTask({ ...task, operationId, sourceMessageId });
            storeTask(queryClient, task.id, data.task);
        },
    });
    outbox.registerHandler("task.update", {
        async send({ id: operationId, payload: { changes, task } }) {
            const { data } = await api.updateTask(task.id, { ...changes, operationId });
            storeTask(queryClient, task.id, data.task);
        },
    });
    outbox.registerHandler("task.delete", {
        async send({ payload: { task } }) {
            try {
                await api.deleteTask(task.id);
            } catch (error) {
                // A replay, or another member's deletion, has the same result.
                if (getErrorCode(error) !== "not_found") throw error;
            }
            storeTask(queryClient, task.id, null);
        },
    });

    return {
        start() {
            unsubscribe = combineSubscriptions([
                realtime.on("channel:membership", () => invalidateTasks(queryClient)),
                realtime.onConnect(() => prefetchOwnTasks(context)),
            ]);
        },
        stop: () => unsubscribe?.(),
    };
}

/** Makes the list Mine available offline before its screen was ever opened. */
function prefetchOwnTasks({ api, platform, queryClient }: SessionContext): void {
    const filter = { filter: "mine" } as const;
    queryClient
        .infiniteQuery({
            queryKey: getListKey(filter),
            queryFn: async ({ pageParam }: { pageParam: string | null }) =>
                (await api.listTasks({ ...filter, cursor: pageParam ?? undefined })).data,
            initialPageParam: null,
            getNextPageParam: (page: TaskPage) => page.nextCursor,
        })
        .catch((error: unknown) => platform.logger.warn("Prefetching tasks failed", error));
}
