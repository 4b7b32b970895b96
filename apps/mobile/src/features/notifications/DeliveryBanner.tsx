import type { ComponentProps, ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";
import { usePermission } from "./permission-context";
import { useBackgroundDelivery } from "./use-delivery";

type Problem = Pick<ComponentProps<typeof Banner>, "action" | "message">;

/** Says why notifications do not reach this device, if they do not. */
export function DeliveryBanner(): ReactNode {
    const problem = useDeliveryProblem();
    return (
        problem && <Banner className="rounded-row" icon="notifications-off-outline" {...problem} />
    );
}

function useDeliveryProblem(): null | Problem {
    const { t } = useTranslation("notifications");
    const { foregroundService, links } = usePlatform();
    const { permission, requestPermission } = usePermission();
    const { setPreferences } = usePreferences();
    const delivery = useBackgroundDelivery();
    if (permission === "undetermined") {
        return {
            action: { label: t("problem.turnOn"), onPress: requestPermission },
            message: t("problem.undetermined"),
        };
    }
    if (permission === "denied") {
        return {
            action: { label: t("problem.openSettings"), onPress: () => links.openSettings() },
            message: t("problem.denied"),
        };
    }
    if (delivery !== "none") return null;
    if (!foregroundService.isAvailable) return { message: t("problem.noPush") };
    return {
        action: {
            label: t("problem.turnOn"),
            onPress: () => setPreferences({ staysConnected: true }),
        },
        message: t("problem.disconnected"),
    };
}
