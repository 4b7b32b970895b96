import type { NotificationPayload } from "@kontor/client/notifications";
import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    type IconName,
    MenuRow,
    Screen,
    ScrollBody,
    Section,
    SwitchRow,
} from "../../components";
import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";
import { DeliveryBanner } from "./DeliveryBanner";
import { usePermission } from "./permission-context";
import { useNotificationText } from "./use-notification-text";

export function NotificationSettingsScreen(): ReactNode {
    const { t } = useTranslation("notifications");
    const isAdmin = useMember(useSession().userId)?.role === "admin";
    return (
        <Screen>
            <BarHeader title={t("settings.title")} />
            <ScrollBody>
                <DeliveryBanner />
                <Section hint={t("settings.muteHint")} label={t("settings.conversations")}>
                    <KindSwitch icon="chatbubble-outline" kind="message" />
                    <KindSwitch icon="at-outline" kind="mention" />
                    <KindSwitch icon="chatbubbles-outline" kind="channel_message" />
                    <KindSwitch icon="call-outline" kind="call" />
                </Section>
                <Section label={t("settings.work")}>
                    <KindSwitch icon="checkbox-outline" kind="task" />
                    <KindSwitch icon="calendar-outline" kind="invitation" />
                    <KindSwitch icon="alarm-outline" kind="reminder" />
                    <KindSwitch icon="mail-outline" kind="mail" />
                    {isAdmin && <KindSwitch icon="key-outline" kind="byok_alert" />}
                </Section>
                <DeviceSection />
            </ScrollBody>
        </Screen>
    );
}

function KindSwitch({
    icon,
    kind,
}: {
    icon: IconName;
    kind: NotificationPayload["kind"];
}): ReactNode {
    const { t } = useTranslation("notifications");
    const { disabledNotificationKinds, setPreferences } = usePreferences();
    const otherKinds = disabledNotificationKinds.filter((disabledKind) => disabledKind !== kind);
    return (
        <SwitchRow
            icon={icon}
            onChange={(isEnabled) =>
                setPreferences({
                    disabledNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind],
                })
            }
            title={t(`kind.${kind}`)}
            value={!disabledNotificationKinds.includes(kind)}
        />
    );
}

function DeviceSection(): ReactNode {
    const { t } = useTranslation("notifications");
    const { foregroundService, notifier } = usePlatform();
    const { permission } = usePermission();
    const { setPreferences, showsNotificationDetails, staysConnected } = usePreferences();
    const formatText = useNotificationText();
    return (
        <Section label={t("settings.device")}>
            <SwitchRow
                icon="eye-outline"
                onChange={(value) => setPreferences({ showsNotificationDetails: value })}
                subtitle={t("settings.detailsHint")}
                title={t("settings.details")}
                value={showsNotificationDetails}
            />
            {foregroundService.isAvailable && (
                <SwitchRow
                    icon="pulse-outline"
                    onChange={(value) => setPreferences({ staysConnected: value })}
                    subtitle={t("settings.stayConnectedHint")}
                    title={t("settings.stayConnected")}
                    value={staysConnected}
                />
            )}
            <MenuRow
                hasChevron={false}
                icon="paper-plane-outline"
                isDisabled={permission !== "granted"}
                onPress={() =>
                    notifier.display({
                        ...formatText("test", {}),
                        id: "test",
                        payload: { kind: "test", targetId: "test" },
                    })
                }
                title={t("settings.sendTest")}
            />
        </Section>
    );
}
