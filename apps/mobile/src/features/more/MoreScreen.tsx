import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
    MenuRow,
    Screen,
    ScrollBody,
    Section,
    TitleHeader,
    useOpenMoreScreen,
} from "../../components";

export function MoreScreen(): ReactNode {
    const { t } = useTranslation(["more", "settings"]);
    const openMoreScreen = useOpenMoreScreen();
    return (
        <Screen>
            <TitleHeader title={t("title")} />
            <ScrollBody>
                <Section>
                    <MenuRow
                        icon="settings-outline"
                        onPress={() => {
                            openMoreScreen({ screen: "Settings" });
                        }}
                        title={t("settings:title")}
                    />
                </Section>
            </ScrollBody>
        </Screen>
    );
}
