import type { ReactNode } from "react";

import { useCallActions } from "@kontor/client/calls";
import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { PreJoin } from "./PreJoin";
import { usePreJoin } from "./use-pre-join";

interface MemberPreJoinProps {
    callId: string;
    hostName: string | undefined;
    linkToken?: string;
    participantCount: number;
    title: string;
}

export function MemberPreJoin({
    callId,
    hostName,
    linkToken,
    participantCount,
    title,
}: MemberPreJoinProps): ReactNode {
    const { t } = useTranslation("calls");
    const { serverUrl, userId } = useSession();
    const actions = useCallActions();
    const displayName = useMember(userId)?.displayName ?? "";
    const preJoin = usePreJoin({ callId, isGuest: false, serverUrl, title });
    return (
        <PreJoin
            {...preJoin}
            participantCount={participantCount}
            self={{ displayName, id: userId }}
            submit={{ onPress: () => preJoin.joinCall(() => actions.joinCall(callId, linkToken)) }}
            subtitle={t("hostedBy", { name: hostName })}
        />
    );
}
