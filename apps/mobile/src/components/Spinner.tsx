import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { type Tone, tones, useTheme } from "../theme";

export function Spinner({ tone = "muted" }: { tone?: Tone }): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return <ActivityIndicator aria-label={t("loading")} color={colors[tones[tone].token]} />;
}
