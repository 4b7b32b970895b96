export { MAX_MEETING_OCCURRENCE_COUNT } from "./limits.ts";
export { getCallLink } from "./links.ts";
export { announceMeetingChange, cancelMeetingCall, saveMeetingCall } from "./meetings.ts";
export { createCallsModule } from "./module.ts";
