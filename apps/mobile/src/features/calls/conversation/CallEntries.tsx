import type { RecentCall } from "@kontor/client/api";
import type { ConversationState } from "@kontor/client/chat";

import { useRecentCalls } from "@kontor/client/calls";
import dayjs from "dayjs";
import { createContext, type ReactNode, use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconBadge, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { useStartCall } from "../use-call-link";
import { useOutcomeText } from "../use-outcome-text";

interface CallEntry {
    call: RecentCall;
    /** Whether the call was on the day of the next message, and so follows its day divider. */
    isSameDay?: boolean;
    /** Null for a call after the newest message. */
    nextMessageId: string | null;
}

interface CallEntriesProviderProps {
    channelId: string;
    children: ReactNode;
    conversation: ConversationState;
}

const CallEntriesContext = createContext<CallEntry[]>([]);

/** The member's calls that ended just before the message `nextMessageId`. */
export function CallEntries({
    isSameDay = false,
    nextMessageId,
}: Omit<CallEntry, "call">): ReactNode {
    return use(CallEntriesContext)
        .filter((entry) => entry.nextMessageId === nextMessageId && entry.isSameDay === isSameDay)
        .map(({ call }) => <CallEntryRow call={call} isSameDay={isSameDay} key={call.id} />);
}

/** Positions the member's latest calls in a channel between the loaded messages, by time. */
export function CallEntriesProvider({
    channelId,
    children,
    conversation,
}: CallEntriesProviderProps): ReactNode {
    const { hasOlder, items, parent } = conversation;
    const calls = useRecentCalls(channelId).data;
    const entries = useMemo(
        () => (calls && !parent ? positionCalls(calls, { hasOlder, items }) : []),
        [calls, hasOlder, items, parent],
    );
    return <CallEntriesContext value={entries}>{children}</CallEntriesContext>;
}

function CallEntryRow({ call, isSameDay }: Omit<CallEntry, "nextMessageId">): ReactNode {
    const { t } = useTranslation("calls");
    const { formatDateTime, formatTime } = useFormats();
    const startCall = useStartCall();
    const outcomeText = useOutcomeText(call);
    const isMissed = call.outcome === "missed";

    return (
        <View className="flex-row items-center gap-2.5 py-2 pl-4 pr-1">
            <IconBadge name="call-outline" tone={isMissed ? "accent" : "muted"} />
            <View className="flex-1">
                <Text tone={isMissed ? "accent" : "body"} variant="rowTitle">
                    {outcomeText}
                </Text>
                <Text variant="metadata">
                    {isSameDay ? formatTime(call.startedAt) : formatDateTime(call.startedAt)}
                </Text>
            </View>
            {isMissed && (
                <Button
                    label={t("callBack")}
                    onPress={() => startCall(call.channelId ?? undefined)}
                    variant="text"
                />
            )}
        </View>
    );
}

/** `calls` is newest first. An entry never splits a group of messages, which share one header. */
function positionCalls(
    calls: RecentCall[],
    { hasOlder, items }: Pick<ConversationState, "hasOlder" | "items">,
): CallEntry[] {
    const entries = calls.flatMap((call) => {
        const nextItem = items.find(
            ({ message, startsGroup }) => startsGroup && message.createdAt > call.endedAt,
        );
        if (hasOlder && nextItem === items[0]) return [];
        const isSameDay =
            nextItem !== undefined && dayjs(call.endedAt).isSame(nextItem.message.createdAt, "day");
        return { call, isSameDay, nextMessageId: nextItem?.message.id ?? null };
    });
    return entries.reverse();
}
