import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { respondToEvent } from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Button, Section } from "../../../components";

const ANSWERS = ["yes", "maybe", "no"] as const;

export function ResponseButtons({
    occurrence: { event, response },
}: {
    occurrence: Occurrence;
}): ReactNode {
    const { t } = useTranslation("calendar");
    const session = useSession();
    return (
        <Section
            hint={event.isRecurring ? t("answer.seriesHint") : undefined}
            label={
                response === "pending"
                    ? t("answer.question")
                    : t("answer.given", { answer: t(`answer.${response}`) })
            }
        >
            <View className="flex-row gap-2">
                {ANSWERS.map((answer) => (
                    <Button
                        className={twMerge("flex-1 px-1", answer === response && "bg-accent-tint")}
                        isCompact
                        key={answer}
                        label={t(`answer.${answer}`)}
                        onPress={() => respondToEvent(session, event.id, answer)}
                        variant={answer === response ? "destructive" : "secondary"}
                    />
                ))}
            </View>
        </Section>
    );
}
