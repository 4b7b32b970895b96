import type { RecentCall, UpcomingCall } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useIsOnline } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { IconBadge, IconButton, ListRow, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { useCopyCallLink, useStartCall } from "../use-call-link";
import { useOutcomeText } from "../use-outcome-text";

export function RecentCallRow({ call, title }: { call: RecentCall; title: string }): ReactNode {
    const { t } = useTranslation("calls");
    const { formatTimestamp } = useFormats();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const startCall = useStartCall();
    const outcomeText = useOutcomeText(call);
    const tone = call.outcome === "missed" ? "accent" : undefined;
    const { channelId } = call;

    return (
        <ListRow
            action={
                channelId !== null && (
                    <IconButton
                        icon="videocam-outline"
                        isDisabled={!isOnline}
                        label={t("callAgain", { title })}
                        onPress={() => startCall(channelId)}
                        tone="muted"
                    />
                )
            }
            leading={<IconBadge name="call-outline" tone={tone} />}
            onPress={
                channelId === null
                    ? undefined
                    : () => navigation.navigate("Conversation", { channelId })
            }
            subtitle={`${outcomeText} · ${formatTimestamp(call.startedAt)}`}
            subtitleTone={tone}
            title={title}
        />
    );
}

export function UpcomingCallRow({ call, title }: { call: UpcomingCall; title: string }): ReactNode {
    const { t } = useTranslation("calls");
    const { formatTime } = useFormats();
    const navigation = useNavigation();
    const copyCallLink = useCopyCallLink();
    const { attendeeCount, callId, endsAt, startsAt } = call;

    return (
        <ListRow
            action={
                <IconButton
                    icon="link-outline"
                    label={t("link.copyFor", { title })}
                    onPress={() => copyCallLink(callId)}
                    tone="muted"
                />
            }
            leading={
                <Text
                    className="min-w-11"
                    style={{ fontVariant: ["tabular-nums"] }}
                    variant="rowTitle"
                >
                    {formatTime(startsAt)}
                </Text>
            }
            onPress={() => navigation.navigate("Call", { callId })}
            subtitle={t("meetingSummary", {
                count: attendeeCount,
                minutes: dayjs(endsAt).diff(startsAt, "minute"),
            })}
            title={title}
        />
    );
}
