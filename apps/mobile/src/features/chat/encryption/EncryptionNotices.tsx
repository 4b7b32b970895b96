import type { EncryptionNotice } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName, Text } from "../../../components";
import { useNameList } from "./use-name-list";

const ICON_BY_KIND: Record<EncryptionNotice["kind"], IconName> = {
    device_rejoined: "alert-circle-outline",
    devices_added: "phone-portrait-outline",
    group_reset: "refresh-outline",
    history_hidden: "lock-closed-outline",
    members_joined: "key-outline",
};

export function EncryptionNotices({ notices }: { notices: EncryptionNotice[] }): ReactNode {
    const { t } = useTranslation("encryption");
    const listNames = useNameList();
    return notices.map(({ kind, sequenceNumber, userIds }) => (
        <View className="flex-row pb-0.5 pr-4 pt-2.5" key={`${String(sequenceNumber)}:${kind}`}>
            <View className="w-[60px] items-center pl-1.5">
                <Icon name={ICON_BY_KIND[kind]} size={16} tone="muted" />
            </View>
            <Text className="flex-1" variant="caption">
                {t(`notice.${kind}`, listNames(userIds))}
            </Text>
        </View>
    ));
}
