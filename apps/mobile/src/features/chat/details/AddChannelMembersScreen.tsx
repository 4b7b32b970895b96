import { useAddChannelMembers, useChannelMemberIds } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
    FormHeader,
    OfflineBanner,
    QueryFallback,
    useDiscardGuard,
    useToast,
} from "../../../components";
import { PeoplePicker } from "../../people";
import { getChannelLabel } from "../channel-label";
import { ChannelLoader, type ChannelScreenProps } from "../ChannelLoader";
import { MemberLimitBanner } from "../encryption/MemberLimitBanner";

export function AddChannelMembersScreen({ route }: ChannelScreenProps): ReactNode {
    const { channelId } = route.params;
    const { t } = useTranslation(["chat", "common"]);
    const navigation = useNavigation();
    const { showToast } = useToast();
    const memberIds = useChannelMemberIds(channelId);
    const addMembers = useAddChannelMembers(channelId);
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const count = selectedIds.length;
    const { disableGuard } = useDiscardGuard(count > 0);

    async function submitSelection(): Promise<void> {
        await addMembers.mutateAsync(selectedIds);
        showToast(t("members.added", { count }));
        disableGuard();
        navigation.goBack();
    }

    return (
        <ChannelLoader channelId={channelId}>
            {(channel) => (
                <>
                    <FormHeader
                        submit={{
                            isDisabled: count === 0,
                            label: t("common:add"),
                            onPress: submitSelection,
                        }}
                        subtitle={
                            count > 0 ? t("members.selected", { count }) : getChannelLabel(channel)
                        }
                        title={t("members.add")}
                    />
                    <OfflineBanner message={t("details.offline")} />
                    {channel.e2e && <MemberLimitBanner memberCount={channel.memberCount + count} />}
                    {memberIds.data ? (
                        <PeoplePicker
                            excludedIds={memberIds.data}
                            onChange={setSelectedIds}
                            selectedIds={selectedIds}
                        />
                    ) : (
                        <QueryFallback query={memberIds} />
                    )}
                </>
            )}
        </ChannelLoader>
    );
}
