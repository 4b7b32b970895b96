import type { ReactNode } from "react";

import { useSessionState } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";

/** Explains a sign-out that the member did not ask for. */
export function SignedOutNotice(): ReactNode {
    const { t } = useTranslation("auth");
    const state = useSessionState();
    if (state.status !== "signed-out" || state.reason === null) {
        return null;
    }
    return (
        <Banner
            className="-mt-4 mb-2 rounded-input px-3 py-1"
            icon="information-circle-outline"
            message={t(`signedOut.${state.reason}`)}
        />
    );
}
