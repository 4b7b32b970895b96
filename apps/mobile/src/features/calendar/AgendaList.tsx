import type { CalendarDays, Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Button, EmptyState, IconBadge, List, ListRow, SectionLabel, Span } from "../../components";
import { useFormats } from "../../i18n";
import { useOccurrenceSummary } from "./use-occurrence-summary";

type AgendaItem =
    | { day: string; occurrence: Occurrence; type: "occurrence" }
    | { day: string; type: "continuation" | "heading" };

interface AgendaListProps {
    calendar: CalendarDays;
    firstDay: string;
    now: Date;
    onCreate: () => void;
    onSelectDay: (day: string) => void;
}

export function AgendaList({
    calendar,
    firstDay,
    now,
    onCreate,
    onSelectDay,
}: AgendaListProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatDay } = useFormats();

    function renderItem(item: AgendaItem): ReactNode {
        switch (item.type) {
            case "continuation":
                return (
                    <Button
                        label={t("showLater")}
                        onPress={() => onSelectDay(item.day)}
                        variant="text"
                    />
                );
            case "heading":
                return <SectionLabel label={formatDay(item.day)} />;
            case "occurrence":
                return <AgendaRow now={now} occurrence={item.occurrence} />;
        }
    }

    return (
        <List
            empty={
                <EmptyState
                    action={{ label: t("newEvent"), onPress: onCreate }}
                    icon="calendar-outline"
                    message={t("empty.message")}
                    title={t("empty.title")}
                />
            }
            getItemType={(item) => item.type}
            getKey={(item) =>
                `${item.day}/${item.type === "occurrence" ? item.occurrence.key : item.type}`
            }
            items={listAgendaItems(calendar, firstDay)}
            query={calendar}
            renderItem={renderItem}
        />
    );
}

function listAgendaItems(
    { endDay, occurrencesByDay }: CalendarDays,
    firstDay: string,
): AgendaItem[] {
    const items = [...(occurrencesByDay ?? [])]
        .filter(([day]) => day >= firstDay)
        .flatMap(([day, occurrences]): AgendaItem[] => [
            { day, type: "heading" },
            ...occurrences.map((occurrence) => ({ day, occurrence, type: "occurrence" as const })),
        ]);
    return items.length > 0 ? [...items, { day: endDay, type: "continuation" }] : [];
}

function AgendaRow({ now, occurrence }: { now: Date; occurrence: Occurrence }): ReactNode {
    const { t } = useTranslation("calendar");
    const { joinCall, openDetails, subtitle } = useOccurrenceSummary(occurrence, now);
    const { event, response, title } = occurrence;
    const plainIcon = event.isRecurring ? "repeat-outline" : "calendar-clear-outline";
    return (
        <ListRow
            action={
                joinCall && (
                    <Button
                        className="mx-2"
                        icon="videocam"
                        isCompact
                        label={t("join")}
                        onPress={joinCall}
                    />
                )
            }
            isHighlighted={joinCall !== undefined}
            leading={<IconBadge name={event.callId === null ? plainIcon : "videocam-outline"} />}
            numberOfLines={2}
            onPress={openDetails}
            subtitle={subtitle}
            subtitleTone={response === "pending" ? "warning" : undefined}
            title={
                response === "no" ? (
                    <Span className="line-through" tone="muted">
                        {title}
                    </Span>
                ) : (
                    title
                )
            }
        />
    );
}
