import { modalScreenOptions } from "../../components";
import { EventDetailsScreen } from "./details/EventDetailsScreen";
import { EditEventScreen } from "./form/EditEventScreen";
import { NewEventScreen } from "./form/NewEventScreen";

export { AnswerButtons } from "./AnswerButtons";
export { CalendarScreen } from "./CalendarScreen";
export { DeviceSyncSection } from "./DeviceSyncSection";
export { useScheduleTexts } from "./use-schedule-texts";

export const calendarScreens = {
    EditEvent: {
        linking: "events/:eventId/edit",
        options: modalScreenOptions,
        screen: EditEventScreen,
    },
    EventDetails: { linking: "events/:eventId", screen: EventDetailsScreen },
    NewEvent: { linking: "new-event", options: modalScreenOptions, screen: NewEventScreen },
};
