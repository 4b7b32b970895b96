import type { EventResponse } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components";

const ANSWERS = ["yes", "maybe", "no"] as const;

interface AnswerButtonsProps {
    onAnswer: (answer: (typeof ANSWERS)[number]) => Promise<unknown>;
    response: EventResponse;
}

/** The answers to an invitation. The current one is filled and reads as a state. */
export function AnswerButtons({ onAnswer, response }: AnswerButtonsProps): ReactNode {
    const { t } = useTranslation("calendar");
    return (
        <View className="flex-row flex-wrap gap-2">
            {ANSWERS.map((answer) => (
                <Button
                    className="grow px-1"
                    isCompact
                    key={answer}
                    label={t(`${answer === response ? "response" : "answer"}.${answer}`)}
                    onPress={() => onAnswer(answer)}
                    variant={answer === response ? "primary" : "secondary"}
                />
            ))}
        </View>
    );
}
