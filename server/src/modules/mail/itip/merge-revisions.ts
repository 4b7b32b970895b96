import type { ParsedEvent } from "./parse-event.ts";
import type { ReceivedEvent } from "./received-event.ts";

import { definitionSchema } from "../../calendar/index.ts";

type EventState = Omit<ReceivedEvent, "forwarderEmail">;

/** Applies the VEVENTs of one message. `forwarderEmail` is null if the organiser sent it. */
export function mergeRevisions(
    current: ReceivedEvent | null,
    revisions: ParsedEvent[],
    forwarderEmail: string | null,
): ReceivedEvent | null {
    const replacesForwarder = current !== null && current.forwarderEmail !== forwarderEmail;
    const base = replacesForwarder ? discardForwardedState(current, revisions) : current;
    const state = revisions.reduce(mergeEvent, base);
    return state && { ...state, forwarderEmail };
}

/** Keeps only what the organiser's `revisions` lack, so that a forwarder cannot outrank them. */
function discardForwardedState(
    { definition }: ReceivedEvent,
    revisions: ParsedEvent[],
): EventState | null {
    if (revisions.some((event) => event.recurrenceId === null && event.definition !== null)) {
        return null;
    }
    return {
        definition: { ...definition, sequence: 0 },
        isCancelled: false,
        occurrenceSequences: {},
    };
}

/** Applies one VEVENT. Messages can arrive in any order, so a lower SEQUENCE changes nothing. */
function mergeEvent(current: EventState | null, event: ParsedEvent): EventState | null {
    return event.recurrenceId === null
        ? mergeSeries(current, event)
        : mergeOccurrence(current, event, event.recurrenceId);
}

function mergeSeries(current: EventState | null, event: ParsedEvent): EventState | null {
    const previous = current?.definition;
    const definition = event.definition ?? previous;
    const isKnownSeries = previous?.invitationRecurrenceId === null;
    if (!definition || (isKnownSeries && event.sequence < previous.sequence)) {
        return current;
    }
    const isRescheduled =
        isKnownSeries &&
        (previous.start !== definition.start ||
            previous.recurrenceRule !== definition.recurrenceRule);
    const retained = isRescheduled ? null : current;
    const exceptions = { ...retained?.definition.exceptions, ...definition.exceptions };
    const staysCancelled = current?.isCancelled === true && event.sequence === previous?.sequence;
    return {
        definition: { ...definition, exceptions, sequence: event.sequence },
        isCancelled: event.isCancelled || staysCancelled,
        occurrenceSequences: retained?.occurrenceSequences ?? {},
    };
}

function mergeOccurrence(
    current: EventState | null,
    { definition, isCancelled, sequence }: ParsedEvent,
    recurrenceId: string,
): EventState | null {
    // A member can be invited to one occurrence without its series.
    const series =
        current?.definition ??
        (definition && {
            ...definition,
            start: recurrenceId,
            end: new Date(
                Date.parse(recurrenceId) +
                    Date.parse(definition.end) -
                    Date.parse(definition.start),
            ).toISOString(),
            recurrenceRule: null,
            invitationRecurrenceId: recurrenceId,
        });
    if (!series || sequence < (current?.occurrenceSequences[recurrenceId] ?? 0)) {
        return current;
    }
    return {
        // The schema reduces the occurrence's definition to the fields of an exception.
        definition: definitionSchema.parse({
            ...series,
            exceptions: { ...series.exceptions, [recurrenceId]: isCancelled ? null : definition },
        }),
        isCancelled: current?.isCancelled ?? false,
        occurrenceSequences: { ...current?.occurrenceSequences, [recurrenceId]: sequence },
    };
}
