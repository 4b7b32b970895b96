import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";

import { Icon, ListRow } from "../../../components";
import { MemberAvatar } from "../../people";
import { useShowDirectMessage } from "../use-show-direct-message";

/** Opens the DM with `member`, or the signed-in member's own profile. */
export function PersonResultRow({ member }: { member: Member }): ReactNode {
    const navigation = useNavigation();
    const isSelf = useSession().userId === member.id;
    const showDirectMessage = useShowDirectMessage();
    return (
        <ListRow
            leading={<MemberAvatar id={member.id} size={40} />}
            onPress={() => (isSelf ? navigation.navigate("Profile") : showDirectMessage(member.id))}
            subtitle={member.email}
            title={member.displayName}
            trailing={!isSelf && <Icon name="chatbubble-outline" size={18} tone="muted" />}
        />
    );
}
