import type { MailInvitation } from "@kontor/client/api";
import type { ReactNode } from "react";

import { getDisplayName, useAnswerInvitation } from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, IconBadge, Text } from "../../../components";
import { useMailTexts } from "../use-mail-texts";

const ANSWERS = ["yes", "maybe", "no"] as const;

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
    const emphasizedAnswer = response === "pending" ? "yes" : response;

    return (
        <View className="flex-row flex-wrap gap-2">
            {expectsReply &&
                ANSWERS.map((answer) => (
                    <Button
                        className="grow px-2"
                        icon={answer === response ? "checkmark" : undefined}
                        isCompact
                        key={answer}
                        label={t(
                            `invitation.${answer === response ? "answered" : "answer"}.${answer}`,
                        )}
                        onPress={() => answerInvitation.mutateAsync(answer)}
                        variant={answer === emphasizedAnswer ? "primary" : "secondary"}
                    />
                ))}
            {!expectsReply && response === "pending" && (
                <Button
                    className="grow"
                    isCompact
                    label={t("invitation.add")}
                    onPress={() => answerInvitation.mutateAsync("yes")}
                />
            )}
            {response !== "pending" && (
                <Button
                    className="w-full"
                    label={t("invitation.open")}
                    onPress={() => navigation.navigate("EventDetails", { eventId })}
                    variant="text"
                />
            )}
        </View>
    );
}
