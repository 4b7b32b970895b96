import type { EventKey, Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { deleteEvent } from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, IconButton, type IconName, useConfirm, useToast } from "../../../components";

interface ScopedActionProps {
    icon: IconName;
    label: string;
    occurrence: Occurrence;
    onSelect: (key: EventKey) => unknown;
}

export function OrganizerActions({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const { t } = useTranslation(["calendar", "common"]);
    const session = useSession();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { showToast } = useToast();
    const { attendees, externalAttendees, isRecurring } = occurrence.event;
    const isShared = attendees.length + externalAttendees.length > 1;

    async function confirmDeletion(key: EventKey): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:delete"),
            message: t(isShared ? "delete.sharedMessage" : "delete.message"),
            title: t(isRecurring && !key.recurrenceId ? "delete.seriesTitle" : "delete.title"),
        });
        if (isConfirmed) {
            await deleteEvent(session, key);
            if (navigation.isFocused()) navigation.goBack();
            showToast(t("delete.done"));
        }
    }

    return (
        <>
            <ScopedAction
                icon="create-outline"
                label={t("common:edit")}
                occurrence={occurrence}
                onSelect={(key) => navigation.navigate("EditEvent", key)}
            />
            <ScopedAction
                icon="trash-outline"
                label={t("common:delete")}
                occurrence={occurrence}
                onSelect={confirmDeletion}
            />
        </>
    );
}

/** In a series, first asks whether the action applies to this occurrence or to all. */
function ScopedAction({ icon, label, occurrence, onSelect }: ScopedActionProps): ReactNode {
    const { t } = useTranslation("calendar");
    const [isOpen, setIsOpen] = useState(false);
    const { recurrenceId } = occurrence;
    const eventId = occurrence.event.id;
    return (
        <>
            <IconButton
                icon={icon}
                label={label}
                onPress={() => (recurrenceId ? setIsOpen(true) : onSelect({ eventId }))}
            />
            <ActionSheet
                actions={[
                    {
                        icon: "today-outline",
                        label: t("scope.occurrence"),
                        onPress: () => onSelect({ eventId, recurrenceId }),
                    },
                    {
                        icon: "repeat-outline",
                        label: t("scope.series"),
                        onPress: () => onSelect({ eventId }),
                    },
                ]}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={label}
            />
        </>
    );
}
