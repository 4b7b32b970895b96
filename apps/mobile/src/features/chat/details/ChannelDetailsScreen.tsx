import type { Member } from "@kontor/client/api";

import { canManageChannel, type ChannelSummary } from "@kontor/client/chat";
import { useAccount } from "@kontor/client/members";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, List, OfflineBanner } from "../../../components";
import { ChannelLoader, type ChannelScreenProps } from "../ChannelLoader";
import { useChannelMembers } from "../use-channel-members";
import { ChannelMemberRow } from "./ChannelMemberRow";
import { ChannelMemberSheet } from "./ChannelMemberSheet";
import { ChannelSettings } from "./ChannelSettings";

export function ChannelDetailsScreen({ route }: ChannelScreenProps): ReactNode {
    return (
        <ChannelLoader channelId={route.params.channelId}>
            {(channel) => <ChannelDetails channel={channel} />}
        </ChannelLoader>
    );
}

function ChannelDetails({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation("chat");
    const account = useAccount().data;
    const { members, query } = useChannelMembers(channel.id);
    const [selectedMember, setSelectedMember] = useState<Member | null>(null);
    const canManage = account !== undefined && canManageChannel(channel, account.member);

    return (
        <>
            <BarHeader title={t("details.title")} />
            <OfflineBanner message={t("details.offline")} />
            <List
                empty={null}
                getKey={(member) => member.id}
                header={<ChannelSettings canManage={canManage} channel={channel} />}
                items={channel.kind === "dm" ? [] : members}
                query={query}
                renderItem={(member) => (
                    <ChannelMemberRow
                        isCreator={member.id === channel.creatorId}
                        member={member}
                        onPress={setSelectedMember}
                    />
                )}
            />
            {selectedMember && (
                <ChannelMemberSheet
                    canRemove={canManage}
                    channel={channel}
                    member={selectedMember}
                    onClose={() => setSelectedMember(null)}
                />
            )}
        </>
    );
}
