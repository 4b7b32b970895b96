import type { EventFormValues } from "@kontor/client/calendar";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { useBusyUserIds } from "@kontor/client/calendar";
import { useMembersById } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import dayjs from "dayjs";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarStack, Button, MenuRow, Sheet, Text } from "../../../components";
import { PeoplePicker } from "../../people";

interface AttendeesRowProps {
    control: Control<EventFormValues>;
    eventId: string;
    isReadOnly: boolean;
}

export function AttendeesRow({ control, eventId, isReadOnly }: AttendeesRowProps): ReactNode {
    const { t } = useTranslation(["calendar", "common"]);
    const { userId } = useSession();
    const membersById = useMembersById();
    const [isOpen, setIsOpen] = useState(false);
    const { onChange, value: attendeeIds } = useController({ control, name: "attendeeIds" }).field;
    const { text, tone } = useAvailability(control, eventId);

    return (
        <>
            <MenuRow
                icon="people-outline"
                onPress={isReadOnly ? undefined : () => setIsOpen(true)}
                subtitle={text}
                subtitleTone={tone}
                title={t("attendees.title")}
                trailing={
                    <AvatarStack
                        maxCount={3}
                        people={attendeeIds.flatMap((id) => membersById.get(id) ?? [])}
                        showsOverflowCount
                        size={22}
                    />
                }
            />
            <Sheet isFullHeight isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <View className="flex-row items-center pl-4 pr-1">
                    <View className="flex-1">
                        <Text role="heading" variant="barTitle">
                            {t("attendees.title")}
                        </Text>
                        <Text aria-live="polite" numberOfLines={3} tone={tone} variant="caption">
                            {text}
                        </Text>
                    </View>
                    <Button
                        label={t("common:done")}
                        onPress={() => setIsOpen(false)}
                        variant="text"
                    />
                </View>
                <PeoplePicker
                    excludedIds={[userId]}
                    onChange={onChange}
                    selectedIds={attendeeIds}
                />
            </Sheet>
        </>
    );
}

function useAvailability(
    control: Control<EventFormValues>,
    ignoredEventId: string,
): { text: string; tone?: "success" | "warning" } {
    const { t } = useTranslation("calendar");
    const membersById = useMembersById();
    const [userIds, start, end, isAllDay] = useWatch({
        control,
        name: ["attendeeIds", "start", "end", "isAllDay"],
    });
    const busyIds = useBusyUserIds({
        from: (isAllDay ? dayjs(start).startOf("day") : start).toISOString(),
        to: (isAllDay ? dayjs(end).endOf("day") : end).toISOString(),
        ignoredEventId,
        userIds,
    });
    const count = userIds.length;

    if (count === 0) return { text: t("attendees.none") };
    if (busyIds === undefined) return { text: t("attendees.invited", { count }) };
    if (busyIds.length === 0) return { text: t("attendees.free", { count }), tone: "success" };
    const names = busyIds.map((id) => membersById.get(id)?.displayName).join(", ");
    return { text: t("attendees.busy", { names }), tone: "warning" };
}
