import type { InvitationPreview } from "@kontor/client/api";
import type { AppLink } from "@kontor/client/auth";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { previewInvitation } from "@kontor/client/auth";
import { normalizeServerUrl } from "@kontor/client/session";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, Screen } from "../../components";
import { AccountSetup } from "./AccountSetup";
import { ServerConfirmation } from "./ServerConfirmation";
import { SsoSignIn } from "./SsoSignIn";

/** The parameters come from a deep link, so either can be missing or malformed. */
export function AcceptInvitationScreen({
    route,
}: StaticScreenProps<{ server?: string; token?: string } | undefined>): ReactNode {
    const { t } = useTranslation("auth");
    const navigation = useNavigation();
    const serverUrl = normalizeServerUrl(route.params?.server ?? "");
    const token = route.params?.token;
    if (serverUrl === null || !token) {
        return (
            <Screen>
                <BarHeader />
                <EmptyState
                    action={{
                        label: t("invitation.enterLink"),
                        onPress: () => navigation.dispatch(StackActions.replace("PasteInvitation")),
                    }}
                    icon="link-outline"
                    message={t("invitation.invalidLink")}
                    title={t("invitation.invalidTitle")}
                />
            </Screen>
        );
    }
    // The key makes a second link start again at the server confirmation.
    return <InvitationSteps key={`${serverUrl}#${token}`} link={{ serverUrl, token }} />;
}

function InvitationSteps({ link }: { link: AppLink }): ReactNode {
    const { t } = useTranslation("auth");
    const [invitation, setInvitation] = useState<InvitationPreview>();
    if (invitation === undefined) {
        return (
            <ServerConfirmation
                onConfirm={async () => setInvitation(await previewInvitation(link))}
                overline={t("invitation.overline")}
                serverUrl={link.serverUrl}
            />
        );
    }
    if (invitation.ssoEnabled) {
        return <SsoSignIn {...invitation} serverUrl={link.serverUrl} />;
    }
    return <AccountSetup invitation={invitation} link={link} />;
}
