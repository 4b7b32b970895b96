import type { CallPreview } from "@kontor/client/api";
import type { AppLink } from "@kontor/client/auth";
import type { StaticScreenProps } from "@react-navigation/native";

import { useCallPreview } from "@kontor/client/calls";
import { normalizeServerUrl, useServerUrl, useSessionState } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader } from "../../../components";
import { ServerConfirmation } from "../../auth";
import { CallRefusal } from "../CallRefusal";
import { DarkScreen } from "../DarkScreen";
import { GuestPreJoin } from "./GuestPreJoin";
import { MemberPreJoin } from "./MemberPreJoin";
import { PreJoinFallback } from "./PreJoinFallback";

type CallLinkScreenProps = StaticScreenProps<{ server?: string; token?: string } | undefined>;

export function CallLinkScreen({ route }: CallLinkScreenProps): ReactNode {
    const { t } = useTranslation("calls");
    const ownServerUrl = useServerUrl();
    const [confirmedUrl, setConfirmedUrl] = useState<string>();
    const serverUrl = normalizeServerUrl(route.params?.server ?? "");
    const token = route.params?.token;

    if (serverUrl === null || !token) {
        return (
            <DarkScreen>
                <BarHeader backKind="close" />
                <CallRefusal code="invalid_call_link" />
            </DarkScreen>
        );
    }
    if (serverUrl !== ownServerUrl && serverUrl !== confirmedUrl) {
        return (
            <ServerConfirmation
                onConfirm={() => Promise.resolve(serverUrl).then(setConfirmedUrl)}
                overline={t("link.overline")}
                serverUrl={serverUrl}
            />
        );
    }
    return <LinkLoader key={token} link={{ serverUrl, token }} />;
}

function LinkLoader({ link }: { link: AppLink }): ReactNode {
    const query = useCallPreview(link);
    return query.data ? (
        <LinkPreJoin link={link} preview={query.data} />
    ) : (
        <PreJoinFallback query={query} />
    );
}

/** A member of the call's org joins under their own name. Everyone else is a guest. */
function LinkPreJoin({ link, preview }: { link: AppLink; preview: CallPreview }): ReactNode {
    const { t } = useTranslation("calls");
    const state = useSessionState();
    const title = preview.title ?? t("hostCall", { name: preview.hostName });
    return state.status === "signed-in" && state.session.orgId === preview.orgId ? (
        <MemberPreJoin {...preview} linkToken={link.token} title={title} />
    ) : (
        <GuestPreJoin link={link} preview={preview} title={title} />
    );
}
