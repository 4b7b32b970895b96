import type { SeedFile } from "./seed-files.ts";

const HOUR = 60;
const DAY = 24 * HOUR;
const EVERYONE = ["anna", "marek", "sofia", "jonas", "elise", "tomas"];

/** Members are named by their first name in lower case, also as `@anna` in a body. */
export interface SeedMessage {
    ageMinutes: number;
    sender: string;
    body: string;
    attachment?: SeedFile;
    editedBody?: string;
    isDeleted?: boolean;
    isPinned?: boolean;
    /** Nobody has read this message or the later ones. */
    startsUnread?: boolean;
    reactions?: Record<string, string[]>;
    replies?: SeedMessage[];
}

export interface SeedConversation {
    creator: string;
    channel: { name: string; members: string[] } | { peer: string };
    messages: SeedMessage[];
}

export const SEED_CONVERSATIONS: SeedConversation[] = [
    {
        creator: "anna",
        channel: { name: "ward-4-handover", members: EVERYONE },
        messages: [
            {
                ageMinutes: 6 * DAY + 95,
                sender: "anna",
                isPinned: true,
                reactions: { "✅": ["marek", "sofia", "jonas"] },
                body: "**Handover checklist**\n1. Admissions and discharges\n2. Open lab results\n3. Medication changes",
            },
            {
                ageMinutes: DAY + 4 * HOUR,
                sender: "jonas",
                body: "The infusion pump in room 12 shows `E-41` again. I swapped it for the spare.",
            },
            {
                ageMinutes: DAY + 4 * HOUR - 2,
                sender: "jonas",
                body: "Medical engineering picks it up tomorrow.",
            },
            {
                ageMinutes: DAY + 3 * HOUR,
                sender: "anna",
                body: "Thanks, Jonas. Please note it in the device log too.",
                reactions: { "👍": ["jonas"] },
            },
            {
                ageMinutes: 100,
                sender: "marek",
                body: "Night shift notes are in. Two discharges are planned before noon.",
                attachment: { name: "Night shift handover.pdf", source: "handover.pdf" },
                reactions: { "👍": ["anna", "sofia", "jonas", "elise"], "🙏": ["sofia"] },
                replies: [
                    { ageMinutes: 92, sender: "sofia", body: "Is transport booked for both?" },
                    {
                        ageMinutes: 80,
                        sender: "jonas",
                        body: "Booked for the first. The second is picked up by family.",
                    },
                    {
                        ageMinutes: 71,
                        sender: "sofia",
                        body: "Good, then I will prepare the letters.",
                    },
                ],
            },
            {
                ageMinutes: 30,
                sender: "sofia",
                startsUnread: true,
                body: "@anna can you take the 11:00 round?",
                editedBody: "@anna can you take the 10:00 round?",
            },
            { ageMinutes: 22, sender: "jonas", body: "Wrong channel, sorry.", isDeleted: true },
            {
                ageMinutes: 9,
                sender: "elise",
                body: "Pharmacy confirms the delivery for this afternoon.",
            },
            {
                ageMinutes: 3,
                sender: "marek",
                body: "Room 7 is cleaned and free for the next admission.",
            },
        ],
    },
    {
        creator: "sofia",
        channel: { peer: "anna" },
        messages: [
            {
                ageMinutes: DAY + 50,
                sender: "anna",
                body: "Could you send me next month's rota when it is ready?",
            },
            {
                ageMinutes: 16,
                sender: "sofia",
                startsUnread: true,
                body: "I moved your weekend shift, as you asked.",
            },
            { ageMinutes: 15, sender: "sofia", body: "The rota for next month is in Drive now" },
        ],
    },
    {
        creator: "tomas",
        channel: { name: "it-operations", members: ["anna", "jonas", "elise"] },
        messages: [
            {
                ageMinutes: 2 * DAY + 130,
                sender: "tomas",
                isPinned: true,
                body: "Planned work is always listed at https://status.klinikum.example",
            },
            {
                ageMinutes: 3 * HOUR,
                sender: "tomas",
                body: "Starting the storage maintenance. The lab system stays *read-only* until it is done.",
                reactions: { "👀": ["anna", "elise"] },
            },
            {
                ageMinutes: 47,
                sender: "tomas",
                body: "Maintenance finished, all green",
                reactions: { "🎉": ["jonas"] },
            },
        ],
    },
    {
        creator: "marek",
        channel: { peer: "anna" },
        messages: [
            {
                ageMinutes: DAY + 25,
                sender: "marek",
                body: "Do you have ten minutes for the new hygiene plan?",
            },
            { ageMinutes: DAY + 18, sender: "anna", body: "Yes, after the round. My office?" },
            { ageMinutes: DAY + 15, sender: "marek", body: "See you there" },
        ],
    },
    {
        creator: "elise",
        channel: { name: "procurement", members: ["anna", "tomas"] },
        messages: [
            {
                ageMinutes: 3 * DAY + 200,
                sender: "elise",
                body: "The tender for the patient monitors needs:\n- a five-year service contract\n- training on site\n- data kept in the EU",
                replies: [
                    {
                        ageMinutes: 3 * DAY + 160,
                        sender: "tomas",
                        body: "@elise please add an HL7 interface to the list.",
                    },
                ],
            },
            { ageMinutes: DAY + 2 * HOUR, sender: "elise", body: "We have three offers so far" },
        ],
    },
    {
        creator: "elise",
        channel: { name: "announcements", members: EVERYONE },
        messages: [
            {
                ageMinutes: 9 * DAY + 40,
                sender: "anna",
                body: "Please welcome @jonas, who joins ward 4 this week.",
                reactions: { "👋": ["marek", "sofia", "elise", "tomas"] },
            },
            {
                ageMinutes: 2 * DAY + 20,
                sender: "elise",
                body: "Fire drill on Tuesday at 14:00",
                isPinned: true,
            },
        ],
    },
    {
        creator: "jonas",
        channel: { peer: "anna" },
        messages: [
            {
                ageMinutes: 3 * DAY + 30,
                sender: "jonas",
                body: "I can cover your late shift on Friday.",
            },
            { ageMinutes: 3 * DAY + 12, sender: "anna", body: "Thanks, that works for me" },
        ],
    },
];
