import type { CallSession } from "@kontor/client/calls";

import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useElapsedTime } from "../use-elapsed-time";

/** Returns "12:04 · 8 of 50", or the state of the connection. */
export function useCallStatus({ store }: CallSession): string | undefined {
    const { t } = useTranslation("calls");
    const phase = useStore(store, (state) => state.phase);
    const room = useStore(store, (state) => state.room);
    const elapsedTime = useElapsedTime(room?.startedAt);

    if (phase === "closed") return undefined;
    if (phase !== "connected") return t(`phase.${phase}`);
    const occupancy = t("occupancy", {
        current: room?.participants.length,
        max: room?.maxParticipantCount,
    });
    return `${elapsedTime} · ${occupancy}`;
}
