import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Logo, OfflineBanner, Screen, ScrollBody, Text } from "../../components";
import { AuthBackdrop } from "./AuthBackdrop";

interface AuthLayoutProps {
    children: ReactNode;
    footer?: ReactNode;
    /** The first screen shows the logo in place of the back button. */
    isFirstScreen?: boolean;
    message: string;
    overline: string;
    title: string;
}

export function AuthLayout({
    children,
    footer,
    isFirstScreen = false,
    message,
    overline,
    title,
}: AuthLayoutProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Screen>
            <AuthBackdrop />
            {!isFirstScreen && (
                <View className="min-h-14 flex-row items-center px-2">
                    <IconButton
                        icon="chevron-back"
                        iconSize={24}
                        label={t("back")}
                        onPress={() => navigation.goBack()}
                    />
                </View>
            )}
            <OfflineBanner message={t("needsConnection")} />
            <ScrollBody className="gap-0 px-6">
                {isFirstScreen && <View className="max-h-24 grow" />}
                {isFirstScreen && (
                    <View className="mb-7">
                        <Logo />
                    </View>
                )}
                <View className="gap-2">
                    <Text tone="accent" variant="label">
                        {overline}
                    </Text>
                    <Text maxFontSizeMultiplier={1.2} role="heading" variant="display">
                        {title}
                    </Text>
                    <Text tone="muted">{message}</Text>
                </View>
                <View className="grow-[2] gap-4 pb-4 pt-10">{children}</View>
                {footer}
            </ScrollBody>
        </Screen>
    );
}
