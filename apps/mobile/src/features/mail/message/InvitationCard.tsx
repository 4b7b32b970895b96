import type { MailInvitation } from "@kontor/client/api";
import type { ReactNode } from "react";

import { getDisplayName, useAnswerInvitation } from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, IconBadge, Text } from "../../../components";
import { AnswerButtons } from "../../calendar";
import { useMailTexts } from "../use-mail-texts";

export function InvitationCard({ invitation }: { invitation: MailInvitation }): ReactNode {
    const { t } = useTranslation("mail");
    const { formatEventTime } = useMailTexts();
    const { isCancelled, organizer } = invitation;
    const details = [
        invitation.isRecurring && t("invitation.repeats"),
        invitation.location,
        organizer && t("invitation.organizer", { name: getDisplayName(organizer) }),
    ].filter(Boolean);

    return (
        <Card className="gap-3">
            <View className="flex-row gap-3">
                <IconBadge
                    name="calendar-outline"
                    size={40}
                    tone={isCancelled ? "muted" : "accent"}
                />
                <View className="flex-1 gap-0.5">
                    <Text className={isCancelled ? "line-through" : undefined} variant="rowTitle">
                        {invitation.title || t("invitation.label")}
                    </Text>
                    <Text tone="body" variant="caption">
                        {formatEventTime(invitation)}
                    </Text>
                    {details.length > 0 && <Text variant="caption">{details.join("\n")}</Text>}
                    {isCancelled && (
                        <Text tone="accent" variant="caption">
                            {t("invitation.cancelled")}
                        </Text>
                    )}
                </View>
            </View>
            {!isCancelled && <InvitationButtons invitation={invitation} />}
        </Card>
    );
}

function InvitationButtons({ invitation }: { invitation: MailInvitation }): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    const { eventId, expectsReply, response } = invitation;
    const answerInvitation = useAnswerInvitation(eventId);

    return (
        <View className="gap-2">
            {expectsReply && (
                <AnswerButtons onAnswer={answerInvitation.mutateAsync} response={response} />
            )}
            {!expectsReply && response === "pending" && (
                <Button
                    isCompact
                    label={t("invitation.add")}
                    onPress={() => answerInvitation.mutateAsync("yes")}
                />
            )}
            {response !== "pending" && (
                <Button
                    label={t("invitation.open")}
                    onPress={() => navigation.navigate("EventDetails", { eventId })}
                    variant="text"
                />
            )}
        </View>
    );
}
