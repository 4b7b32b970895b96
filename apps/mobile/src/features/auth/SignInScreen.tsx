import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Logo, Screen, ScrollBody, Text } from "../../components";

export function SignInScreen(): ReactNode {
    const { t } = useTranslation("auth");
    return (
        <Screen>
            <ScrollBody className="px-6 pt-24">
                <Logo />
                <Text role="heading" variant="display">
                    {t("title")}
                </Text>
            </ScrollBody>
        </Screen>
    );
}
