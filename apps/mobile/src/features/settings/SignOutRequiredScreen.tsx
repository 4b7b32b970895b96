import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, Screen, ScrollBody } from "../../components";
import { SignOutSection } from "./SignOutSection";

/** What an invitation link opens while a member is signed in. */
export function SignOutRequiredScreen(): ReactNode {
    const { t } = useTranslation("auth");
    return (
        <Screen>
            <BarHeader title={t("invitation.overline")} />
            <ScrollBody>
                <EmptyState
                    icon="mail-open-outline"
                    message={t("invitation.signedInMessage")}
                    title={t("invitation.signedInTitle")}
                />
                <SignOutSection />
            </ScrollBody>
        </Screen>
    );
}
