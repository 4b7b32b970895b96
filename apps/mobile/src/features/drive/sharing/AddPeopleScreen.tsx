import { DriveAccess } from "@kontor/client/api";
import { useDriveItem, useDriveShares } from "@kontor/client/drive";
import { useSession } from "@kontor/client/session";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FilterChips, FormHeader, OfflineBanner, Screen, Text } from "../../../components";
import { PeoplePicker } from "../../people";

export function AddPeopleScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
    const { t } = useTranslation(["drive", "common"]);
    const navigation = useNavigation();
    const { services, userId } = useSession();
    const { itemId } = route.params;
    const item = useDriveItem(itemId).data?.item;
    const shares = useDriveShares(itemId).data ?? [];
    const [access, setAccess] = useState<DriveAccess>("view");
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const sharedIds = shares
        .filter((share) => share.itemId === itemId)
        .map((share) => share.userId);

    async function shareItem(): Promise<void> {
        await services.drive.shareItem(itemId, selectedIds, access);
        navigation.goBack();
    }

    return (
        <Screen>
            <FormHeader
                submit={{
                    isDisabled: selectedIds.length === 0,
                    label: t("share.title"),
                    onPress: shareItem,
                }}
                subtitle={item?.name}
                title={t("share.add")}
            />
            <OfflineBanner message={t("common:reconnectToSave")} />
            <PeoplePicker
                excludedIds={[userId, item?.driveId ?? userId, ...sharedIds]}
                header={
                    <View className="pb-1 pt-2">
                        <FilterChips
                            onChange={setAccess}
                            options={Object.values(DriveAccess).map((value) => ({
                                label: t(`share.access.${value}`),
                                value,
                            }))}
                            value={access}
                        />
                        <Text className="px-4" variant="caption">
                            {t(`share.hint.${access}`)}
                        </Text>
                    </View>
                }
                onChange={setSelectedIds}
                selectedIds={selectedIds}
            />
        </Screen>
    );
}
