import type { OrgKeyState } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useDisconnectOrgKey, useOrgKey, useRotateOrgKey } from "@kontor/client/admin";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    Button,
    MenuRow,
    OfflineBanner,
    QueryFallback,
    Screen,
    ScrollBody,
    Section,
    useConfirm,
    useToast,
} from "../../../components";
import { formatServerUrl } from "../../auth";
import { OrgKeyCard } from "./OrgKeyCard";

export function OrgKeyScreen(): ReactNode {
    const { t } = useTranslation("orgKey");
    const query = useOrgKey();
    const serviceUrl = query.data?.serviceUrl;
    return (
        <Screen>
            <BarHeader
                subtitle={serviceUrl ? formatServerUrl(serviceUrl) : undefined}
                title={t("title")}
            />
            <OfflineBanner />
            {query.data ? <OrgKeyDetails orgKey={query.data} /> : <QueryFallback query={query} />}
        </Screen>
    );
}

function OrgKeyDetails({ orgKey }: { orgKey: OrgKeyState }): ReactNode {
    const { byokStatus, serviceUrl } = orgKey;
    const { t } = useTranslation("orgKey");
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { showToast } = useToast();
    const mutations = { disconnect: useDisconnectOrgKey(), rotate: useRotateOrgKey() };
    const isUnreachable = byokStatus === "unreachable";

    async function confirmChange(action: keyof typeof mutations): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t(`${action}.confirm`),
            message: t(`${action}.message`),
            title: t(`${action}.title`),
        });
        if (isConfirmed) {
            await mutations[action].mutateAsync();
            showToast(t(`${action}.done`));
        }
    }

    return (
        <ScrollBody>
            <OrgKeyCard orgKey={orgKey} />
            <Section hint={t(`hint.${byokStatus}`)}>
                {serviceUrl !== null && (
                    <MenuRow
                        icon="ticket-outline"
                        onPress={() => navigation.navigate("ReplaceKeyToken", { serviceUrl })}
                        subtitle={t("token.summary")}
                        title={t("token.title")}
                    />
                )}
                <MenuRow
                    icon="server-outline"
                    isDisabled={isUnreachable}
                    onPress={() => navigation.navigate("ConnectKey")}
                    subtitle={t("connect.summary")}
                    title={t(serviceUrl === null ? "connect.first" : "connect.another")}
                />
                <MenuRow
                    hasChevron={false}
                    icon="sync-outline"
                    isDisabled={isUnreachable}
                    onPress={() => confirmChange("rotate")}
                    subtitle={t("rotate.summary")}
                    title={t("rotate.action")}
                />
            </Section>
            {serviceUrl !== null && (
                <Button
                    isDisabled={isUnreachable}
                    label={t("disconnect.action")}
                    onPress={() => confirmChange("disconnect")}
                    variant="destructive"
                />
            )}
        </ScrollBody>
    );
}
