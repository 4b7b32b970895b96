import type { ServerContext } from "../../src/context.ts";
import type { NewTask } from "../../src/modules/tasks/index.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { addMilliseconds, DAY_MS } from "../../src/clock.ts";
import { createTask } from "../../src/modules/tasks/index.ts";

interface SeedTask extends NewTask {
    assignee?: string;
    creator: string;
    dueDayOffset?: number;
}

// prettier-ignore
const SEED_TASKS: SeedTask[] = [
    { title: "Update discharge checklist", description: "Add the medication review and the follow-up appointment to page 2.", creator: "anna", assignee: "anna", dueDayOffset: -1, status: "in_progress" },
    { title: "Review February rota", creator: "sofia", assignee: "anna", dueDayOffset: 0, status: "in_progress" },
    { title: "Order infusion pumps", description: "Four pumps for ward 4, from the framework contract.", creator: "marek", assignee: "anna", dueDayOffset: 3 },
    { title: "Prepare audit evidence", creator: "anna", assignee: "anna", dueDayOffset: 11 },
    { title: "Book first-aid refresher", creator: "anna", assignee: "anna" },
    { title: "Send quality report", creator: "anna", assignee: "anna", status: "done" },
    { title: "Replace the ward 2 access point", creator: "tomas", assignee: "jonas", dueDayOffset: 2, status: "in_progress" },
    { title: "Collect night shift feedback", creator: "anna", assignee: "marek", dueDayOffset: 6 },
    { title: "Plan the summer party", creator: "elise" },
];

export async function seedTasks(context: ServerContext, org: SeededOrg): Promise<void> {
    for (const { assignee, creator, dueDayOffset, ...fields } of SEED_TASKS) {
        const dueAt = addMilliseconds(context.clock.now(), (dueDayOffset ?? 0) * DAY_MS);
        await createTask(context, org.getCaller(creator), {
            ...fields,
            assigneeId: assignee === undefined ? null : org.getCaller(assignee).userId,
            dueDate: dueDayOffset === undefined ? null : dueAt.toISOString().slice(0, 10),
        });
    }
}
