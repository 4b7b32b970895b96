import type { DriveItemDetails, DriveShare } from "@kontor/client/api";

import { useDriveItem, useDriveShares } from "@kontor/client/drive";
import { useSession } from "@kontor/client/session";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    BarHeader,
    Button,
    List,
    OfflineBanner,
    QueryFallback,
    Screen,
    SectionLabel,
    Text,
} from "../../../components";
import { AccessRow } from "./AccessRow";
import { AccessSheet } from "./AccessSheet";

export function ShareScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
    const { t } = useTranslation("drive");
    const query = useDriveItem(route.params.itemId);
    const item = query.data?.item;
    return (
        <Screen>
            <BarHeader
                subtitle={item?.name}
                title={t(item?.canManage === false ? "share.people" : "share.title")}
            />
            <OfflineBanner />
            {query.data ? <ShareList {...query.data} /> : <QueryFallback query={query} />}
        </Screen>
    );
}

function ShareList({ ancestors, item }: DriveItemDetails): ReactNode {
    const { t } = useTranslation("drive");
    const navigation = useNavigation();
    const { userId } = useSession();
    const query = useDriveShares(item.id);
    const [selectedShare, setSelectedShare] = useState<DriveShare | null>(null);

    function renderShare(share: DriveShare): ReactNode {
        const rowProps = { accessLabel: t(`share.access.${share.access}`), userId: share.userId };
        if (share.itemId === item.id) {
            const canChange = item.canManage || share.userId === userId;
            return (
                <AccessRow
                    {...rowProps}
                    onPress={canChange ? () => setSelectedShare(share) : undefined}
                />
            );
        }
        const folder = ancestors.find(({ id }) => id === share.itemId);
        return (
            <AccessRow
                {...rowProps}
                subtitle={
                    folder ? t("share.inheritedFrom", { name: folder.name }) : t("share.inherited")
                }
            />
        );
    }

    const header = (
        <View className="gap-2 px-4 pb-1 pt-4">
            {item.canManage && (
                <>
                    <Button
                        icon="person-add-outline"
                        label={t("share.add")}
                        onPress={() => navigation.navigate("AddDrivePeople", { itemId: item.id })}
                    />
                    {item.file === null && <Text variant="caption">{t("share.folderHint")}</Text>}
                    <SectionLabel label={t("share.people")} />
                </>
            )}
            <AccessRow accessLabel={t("share.access.full")} userId={item.driveId} />
        </View>
    );
    return (
        <>
            <List
                empty={
                    <Text className="px-4 pt-1" variant="caption">
                        {t("share.private")}
                    </Text>
                }
                getKey={(share) => `${share.itemId}:${share.userId}`}
                header={header}
                items={query.data}
                query={query}
                renderItem={renderShare}
            />
            {selectedShare && (
                <AccessSheet
                    item={item}
                    onClose={() => setSelectedShare(null)}
                    share={selectedShare}
                />
            )}
        </>
    );
}
