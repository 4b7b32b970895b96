import type { CallParticipant } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useCallActions } from "@kontor/client/calls";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Button, Card, Text } from "../../../components";

interface WaitingGuestCardProps {
    callId: string;
    guest: CallParticipant;
}

/** The host decides by the name alone, so it is never truncated. */
export function WaitingGuestCard({ callId, guest }: WaitingGuestCardProps): ReactNode {
    const { t } = useTranslation("calls");
    const { answerGuest } = useCallActions();
    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <Avatar id={guest.id} name={guest.displayName} size={34} />
                <Text className="flex-1" variant="rowTitle">
                    {guest.displayName}
                </Text>
            </View>
            <View className="flex-row gap-2">
                <Button
                    className="flex-1"
                    isCompact
                    label={t("lobby.refuse")}
                    onPress={() => answerGuest(callId, guest.id, false)}
                    variant="secondary"
                />
                <Button
                    className="flex-1"
                    isCompact
                    label={t("lobby.admit")}
                    onPress={() => answerGuest(callId, guest.id, true)}
                />
            </View>
        </Card>
    );
}
