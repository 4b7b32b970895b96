import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useCall } from "@kontor/client/calls";
import { useMembersById } from "@kontor/client/members";

import { useCallTitle } from "../use-call-title";
import { MemberPreJoin } from "./MemberPreJoin";
import { PreJoinFallback } from "./PreJoinFallback";

export function CallScreen({ route }: StaticScreenProps<{ callId: string }>): ReactNode {
    const members = useMembersById();
    const getTitle = useCallTitle();
    const query = useCall(route.params.callId);
    const call = query.data;
    if (!call) return <PreJoinFallback query={query} />;

    return (
        <MemberPreJoin
            callId={call.id}
            hostName={members.get(call.hostId)?.displayName}
            key={call.id}
            participantCount={call.participantCount}
            title={getTitle(call)}
        />
    );
}
