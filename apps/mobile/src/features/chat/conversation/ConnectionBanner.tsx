import type { ReactNode } from "react";

import { useConnectionState } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

import { Banner, OfflineBanner } from "../../../components";

/** A reconnection that completes within this delay shows no banner. */
const CONNECTING_DELAY_MS = 2000;

export function ConnectionBanner(): ReactNode {
    const { t } = useTranslation("chat");
    const state = useConnectionState();
    const [debouncedState] = useDebounce(state, CONNECTING_DELAY_MS);
    const message = t("conversation.offline");

    if (state === "connecting" && debouncedState === "connecting") {
        return (
            <Banner icon="sync-outline" message={message} title={t("conversation.connecting")} />
        );
    }
    return <OfflineBanner message={message} />;
}
