import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { addDays, getMinuteOfDay, layOutDay, toDay } from "@kontor/client/calendar";
import dayjs from "dayjs";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Banner } from "../../../components";
import { SwipeArea } from "../SwipeArea";
import { AllDayRow } from "./AllDayRow";
import { EventBlock } from "./EventBlock";
import { CurrentTimeLine, HourGrid } from "./HourGrid";
import { getMinuteOffset, MIN_BLOCK_MINUTES } from "./scale";

const EMPTY_DAY_START_MINUTE = 8 * 60;
const VISIBLE_PAST_MINUTES = 120;

interface DayViewProps {
    day: string;
    now: Date;
    occurrences: Occurrence[];
    /** Without `start`, the event gets the default start of the day. */
    onCreate: (start?: Date) => void;
    onSelectDay: (day: string) => void;
}

export function DayView({ onSelectDay, ...props }: DayViewProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { day, now, occurrences, onCreate } = props;
    return (
        <SwipeArea onSwipe={(step) => onSelectDay(addDays(day, step))}>
            <View className="flex-1">
                {occurrences.length === 0 && (
                    <Banner
                        action={{ label: t("emptyDay.action"), onPress: () => onCreate() }}
                        icon="calendar-outline"
                        message={t("emptyDay.message")}
                        tone="muted"
                    />
                )}
                <AllDayRow now={now} occurrences={occurrences.filter(({ isAllDay }) => isAllDay)} />
                <Timeline key={day} {...props} />
            </View>
        </SwipeArea>
    );
}

function Timeline({
    day,
    now,
    occurrences,
    onCreate,
}: Omit<DayViewProps, "onSelectDay">): ReactNode {
    const scrollRef = useRef<ScrollView>(null);
    const isPositionedRef = useRef(false);
    const timedOccurrences = occurrences.filter(({ isAllDay }) => !isAllDay);
    const blocks = layOutDay(timedOccurrences, day, MIN_BLOCK_MINUTES);
    const currentMinute = toDay(now) === day ? getMinuteOfDay(now) : null;

    function scrollToStart(): void {
        if (isPositionedRef.current) return;
        isPositionedRef.current = true;
        const firstMinute = blocks[0]?.startMinute ?? EMPTY_DAY_START_MINUTE;
        // Today shows the recent past only as far back as its first event.
        const minute =
            currentMinute === null
                ? firstMinute
                : Math.max(
                      currentMinute - VISIBLE_PAST_MINUTES,
                      Math.min(currentMinute, firstMinute),
                  );
        const y = getMinuteOffset(Math.max(0, Math.floor(minute / 60) * 60));
        scrollRef.current?.scrollTo({ animated: false, y });
    }

    return (
        <ScrollView
            contentContainerClassName="py-4"
            onContentSizeChange={scrollToStart}
            ref={scrollRef}
        >
            <View>
                <HourGrid
                    currentMinute={currentMinute}
                    onSelectHour={(hour) => onCreate(dayjs(day).hour(hour).toDate())}
                />
                {currentMinute !== null && <CurrentTimeLine now={now} />}
                <View className="absolute bottom-0 left-16 right-2 top-0" pointerEvents="box-none">
                    {blocks.map((block) => (
                        <EventBlock block={block} key={block.item.key} now={now} />
                    ))}
                </View>
            </View>
        </ScrollView>
    );
}
