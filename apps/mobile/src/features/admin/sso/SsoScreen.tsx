import type { SsoProvider } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useSso, useUpdateSso } from "@kontor/client/admin";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    Button,
    EmptyState,
    KeyRow,
    OfflineBanner,
    QueryFallback,
    Screen,
    ScrollBody,
    Section,
    SwitchRow,
    useConfirm,
} from "../../../components";
import { useFormats } from "../../../i18n";
import { StatusCard } from "../StatusCard";

export function SsoScreen(): ReactNode {
    const { t } = useTranslation("sso");
    const navigation = useNavigation();
    const query = useSso();
    const sso = query.data;
    return (
        <Screen>
            <BarHeader title={t("title")} />
            <OfflineBanner />
            {!sso && <QueryFallback query={query} />}
            {sso?.provider === null && (
                <EmptyState
                    action={{
                        label: t("empty.action"),
                        onPress: () => navigation.navigate("SsoSetup"),
                    }}
                    icon="finger-print-outline"
                    message={t("empty.message")}
                    title={t("empty.title")}
                />
            )}
            {sso?.provider && <SsoSettings isEnabled={sso.ssoEnabled} provider={sso.provider} />}
        </Screen>
    );
}

function SsoSettings({
    isEnabled,
    provider,
}: {
    isEnabled: boolean;
    provider: SsoProvider;
}): ReactNode {
    const { t } = useTranslation("sso");
    const { formatDateTime } = useFormats();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const updateSso = useUpdateSso();

    async function confirmSwitch(ssoEnabled: boolean): Promise<void> {
        const action = ssoEnabled ? "enable" : "disable";
        const isConfirmed = await confirm({
            confirmLabel: t(`${action}.confirm`),
            message: t(`${action}.message`),
            title: t(`${action}.title`),
        });
        if (isConfirmed) {
            await updateSso.mutateAsync({ ssoEnabled });
        }
    }

    return (
        <ScrollBody>
            <StatusCard
                badge={
                    isEnabled
                        ? { icon: "checkmark", label: t("on"), tone: "success" }
                        : { label: t("off") }
                }
                icon="finger-print-outline"
                subtitle={t("tested", { time: formatDateTime(provider.testedAt) })}
                title={t("provider")}
            >
                <KeyRow value={provider.issuer} />
                <Button
                    isCompact
                    label={t("edit")}
                    onPress={() => navigation.navigate("SsoSetup")}
                    variant="secondary"
                />
            </StatusCard>
            <Section hint={t("offboardingHint")}>
                <SwitchRow
                    icon="log-in-outline"
                    onChange={confirmSwitch}
                    subtitle={t("required.summary")}
                    title={t("required.title")}
                    value={isEnabled}
                />
                <SwitchRow
                    icon="person-add-outline"
                    onChange={(createsMembers) => updateSso.mutateAsync({ createsMembers })}
                    subtitle={t("createsMembers.summary")}
                    title={t("createsMembers.title")}
                    value={provider.createsMembers}
                />
            </Section>
        </ScrollBody>
    );
}
