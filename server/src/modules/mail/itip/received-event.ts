import type { Database } from "../../../database/database.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { ParsedEvent } from "./parse-event.ts";

import { z } from "zod";

import { definitionSchema } from "../../calendar/index.ts";

const receivedEventSchema = z.object({
    definition: definitionSchema,
    isCancelled: z.boolean(),
    /** By recurrence id: the SEQUENCE of the last message about that occurrence. */
    occurrenceSequences: z.record(z.string(), z.number()),
});

export type ReceivedEvent = z.output<typeof receivedEventSchema>;

/** Applies one VEVENT. Messages can arrive in any order, so a lower SEQUENCE changes nothing. */
export function mergeEvent(
    current: ReceivedEvent | null,
    event: ParsedEvent,
): ReceivedEvent | null {
    return event.recurrenceId === null
        ? mergeSeries(current, event)
        : mergeOccurrence(current, event, event.recurrenceId);
}

function mergeSeries(current: ReceivedEvent | null, event: ParsedEvent): ReceivedEvent | null {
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
    current: ReceivedEvent | null,
    { definition, isCancelled, sequence }: ParsedEvent,
    recurrenceId: string,
): ReceivedEvent | null {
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

export async function findReceivedEvent(
    database: Database,
    { cipher, ownerId }: Mailbox,
    id: string,
): Promise<ReceivedEvent | null> {
    const row = await database
        .selectFrom("receivedEvents")
        .select("encryptedState")
        .where("id", "=", id)
        .where("ownerId", "=", ownerId)
        .executeTakeFirst();
    if (row === undefined) {
        return null;
    }
    return cipher.tryDecryptJson(`${id}:state`, row.encryptedState, receivedEventSchema);
}

export async function saveReceivedEvent(
    database: Database,
    { cipher, orgId, ownerId }: Mailbox,
    id: string,
    event: ReceivedEvent,
): Promise<void> {
    const encryptedState = cipher.encryptText(`${id}:state`, JSON.stringify(event));
    await database
        .insertInto("receivedEvents")
        .values({ encryptedState, id, orgId, ownerId })
        .onConflict((conflict) => conflict.column("id").doUpdateSet({ encryptedState }))
        .execute();
}
