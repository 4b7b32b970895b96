import type { Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";

import { QueryObserver } from "@tanstack/react-query";
import { Mutex } from "async-mutex";

import { combineSubscriptions } from "../platform";
import { createPolicyQuery } from "./policy";

const EXPIRY_CHECK_INTERVAL_MS = 10 * 60 * 1000;

declare module "../session/session-context" {
    interface Services {
        retention: RetentionService;
    }
}

interface RetentionService extends SessionService {
    /** Never rejects: a rule that fails is logged, and runs again with the next call. */
    deleteExpiredContent: () => Promise<void>;
}

/** Deletes one feature's expired content from the device. */
type RetentionRule = (context: SessionContext) => Promise<void> | void;

/** Applies the org's retention policy to this device, at start and after each fetch. */
export function createRetentionService(
    context: SessionContext,
    rules: RetentionRule[],
): RetentionService {
    const { api, platform, queryClient } = context;
    const mutex = new Mutex();
    let unsubscribe: Unsubscribe | undefined;

    function deleteExpiredContent(): Promise<void> {
        return mutex.runExclusive(async () => {
            for (const applyRule of rules) {
                try {
                    await applyRule(context);
                } catch (error) {
                    platform.logger.warn("Deleting expired content failed", error);
                }
            }
        });
    }

    return {
        deleteExpiredContent,
        async start() {
            await deleteExpiredContent();
            const observer = new QueryObserver(queryClient, {
                ...createPolicyQuery(api),
                notifyOnChangeProps: ["data"],
            });
            const timer = setInterval(() => void observer.refetch(), EXPIRY_CHECK_INTERVAL_MS);
            unsubscribe = combineSubscriptions([
                () => clearInterval(timer),
                observer.subscribe(() => void deleteExpiredContent()),
                platform.lifecycle.subscribe((isForeground) => {
                    if (isForeground) void observer.refetch();
                }),
            ]);
        },
        async stop() {
            unsubscribe?.();
            await mutex.waitForUnlock();
        },
    };
}
