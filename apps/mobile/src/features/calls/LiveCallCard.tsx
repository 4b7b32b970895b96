import type { Call } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useMembersById } from "@kontor/client/members";
import { useIsOnline } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarStack, Button, Card, Text } from "../../components";
import { useActiveCall } from "./active/active-call-context";
import { useElapsedTime } from "./use-elapsed-time";

interface LiveCallCardProps {
    call: Call;
    /** The call's title and origin. Without them, the card is a single row. */
    children?: ReactNode;
}

export function LiveCallCard({ call, children }: LiveCallCardProps): ReactNode {
    const { t } = useTranslation("calls");
    const navigation = useNavigation();
    const members = useMembersById();
    const isOnline = useIsOnline();
    const isJoined = useActiveCall().call?.callId === call.id;
    const people = call.participantUserIds.flatMap((id) => members.get(id) ?? []);

    return (
        <Card className={children ? "gap-2 p-3.5" : "py-2 pr-2"} isHighlighted>
            {children && (
                <View className="gap-1">
                    <LiveLabel startedAt={call.startedAt} />
                    {children}
                </View>
            )}
            <View className="flex-row items-center gap-3">
                <AvatarStack maxCount={children ? 3 : 2} people={people} size={28} />
                <View className="flex-1">
                    {!children && <LiveLabel startedAt={call.startedAt} />}
                    <Text variant="caption">
                        {t("occupancy", {
                            current: call.participantCount,
                            max: call.maxParticipantCount,
                        })}
                    </Text>
                </View>
                <Button
                    className="max-w-[50%]"
                    isCompact
                    isDisabled={!isOnline && !isJoined}
                    label={t(isJoined ? "return" : "join")}
                    onPress={() =>
                        isJoined
                            ? navigation.navigate("CallRoom")
                            : navigation.navigate("Call", { callId: call.id })
                    }
                />
            </View>
        </Card>
    );
}

function LiveLabel({ startedAt }: Pick<Call, "startedAt">): ReactNode {
    const { t } = useTranslation("calls");
    const elapsedTime = useElapsedTime(startedAt);
    return (
        <View className="flex-row items-center gap-1.5">
            <View className="h-1.5 w-1.5 rounded-full bg-accent-text" />
            <Text
                className="shrink"
                style={{ fontVariant: ["tabular-nums"] }}
                tone="accent"
                variant="label"
            >
                {t("live", { elapsedTime })}
            </Text>
        </View>
    );
}
