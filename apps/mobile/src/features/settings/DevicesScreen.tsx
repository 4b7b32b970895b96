import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useDevices, useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, List, OfflineBanner, Screen, Text } from "../../components";
import { DeviceRow } from "./DeviceRow";

/** Shows the member's own devices, or to an admin those of any member. */
export function DevicesScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
    const { t } = useTranslation("settings");
    const member = useMember(route.params.userId);
    const devices = useDevices(route.params.userId);
    const { deviceId } = useSession();
    const sortedDevices = devices.data
        ?.slice()
        .sort((first, second) => Number(second.id === deviceId) - Number(first.id === deviceId));
    return (
        <Screen>
            <BarHeader subtitle={member?.displayName} title={t("devices.title")} />
            <OfflineBanner />
            <List
                empty={
                    <EmptyState
                        icon="phone-portrait-outline"
                        message={t("devices.emptyMessage")}
                        title={t("devices.emptyTitle")}
                    />
                }
                getKey={(device) => device.id}
                header={
                    <Text className="px-4 pb-2 pt-4" variant="caption">
                        {t("devices.hint")}
                    </Text>
                }
                items={sortedDevices}
                query={devices}
                renderItem={(device) => <DeviceRow device={device} />}
            />
        </Screen>
    );
}
