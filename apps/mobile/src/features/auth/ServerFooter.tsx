import type { ReactNode } from "react";

import { useServerUrl } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon, Span, Text } from "../../components";
import { formatServerUrl } from "./format-server-url";

export function ServerFooter(): ReactNode {
    const { t } = useTranslation("auth");
    const navigation = useNavigation();
    const address = formatServerUrl(useServerUrl());
    return (
        <Pressable
            aria-label={t("server.changeLabel", { address })}
            className="min-h-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
            onPress={() => navigation.navigate("ChangeServer")}
            role="button"
        >
            <Icon name="globe-outline" size={15} tone="muted" />
            <Text className="shrink" variant="caption">
                {address} ·{" "}
                <Span className="font-medium" tone="accent">
                    {t("server.change")}
                </Span>
            </Text>
        </Pressable>
    );
}
