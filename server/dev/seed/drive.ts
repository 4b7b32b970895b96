import type { ServerContext } from "../../src/context.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { randomUUID } from "node:crypto";

import { DAY_MS } from "../../src/clock.ts";
import { createFile, createFolder, shareItem, trashItem } from "../../src/modules/drive/index.ts";
import { uploadSeedFile } from "./seed-files.ts";
import { backdateContext } from "./seeded-org.ts";

/** An item without a `source` is a folder. Members are named by their first name in lower case. */
interface SeedItem {
    name: string;
    owner: string;
    ageDays: number;
    source?: string;
    items?: SeedItem[];
    shares?: Record<string, "edit" | "view">;
    isTrashed?: boolean;
}

const SEED_ITEMS: SeedItem[] = [
    {
        name: "Ward 4",
        owner: "anna",
        ageDays: 24,
        shares: { marek: "edit", sofia: "edit", elise: "edit" },
        items: [
            {
                name: "Protocols",
                owner: "anna",
                ageDays: 12,
                items: [
                    {
                        name: "Handover protocol.docx",
                        owner: "anna",
                        ageDays: 2,
                        source: "handover-protocol.docx",
                    },
                    {
                        name: "Hand hygiene poster.jpg",
                        owner: "sofia",
                        ageDays: 9,
                        source: "hand-hygiene.jpg",
                    },
                ],
            },
            {
                name: "Quality report 2026.pdf",
                owner: "marek",
                ageDays: 0.07,
                source: "quality-report.pdf",
            },
            {
                name: "Rota February.xlsx",
                owner: "sofia",
                ageDays: 1,
                source: "rota.xlsx",
                shares: { jonas: "view" },
            },
            {
                name: "Budget review 2027.pptx",
                owner: "elise",
                ageDays: 3,
                source: "budget-review.pptx",
            },
            {
                name: "Discharge checklist.odt",
                owner: "anna",
                ageDays: 5,
                source: "discharge-checklist.odt",
            },
            { name: "Floor plans.zip", owner: "anna", ageDays: 19, source: "floor-plans.zip" },
        ],
    },
    { name: "Escape routes.png", owner: "anna", ageDays: 8, source: "floor-plan.png" },
    { name: "Night shift handover.pdf", owner: "anna", ageDays: 0.05, source: "handover.pdf" },
    { name: "Rota draft.xlsx", owner: "anna", ageDays: 6, source: "rota.xlsx", isTrashed: true },
    {
        name: "Staff notices",
        owner: "elise",
        ageDays: 20,
        shares: { anna: "view", marek: "view", sofia: "view", jonas: "view", tomas: "view" },
        items: [{ name: "Fire safety.pdf", owner: "elise", ageDays: 2, source: "fire-safety.pdf" }],
    },
    {
        name: "Budget review draft.pptx",
        owner: "jonas",
        ageDays: 1,
        source: "budget-review.pptx",
        shares: { anna: "edit" },
    },
];

export async function seedDrive(context: ServerContext, org: SeededOrg): Promise<void> {
    for (const item of SEED_ITEMS) {
        await seedItem(context, org, item, null);
    }
}

async function seedItem(
    context: ServerContext,
    org: SeededOrg,
    item: SeedItem,
    parentId: string | null,
): Promise<void> {
    const pastContext = backdateContext(context, item.ageDays * DAY_MS);
    const owner = org.getCaller(item.owner);
    const { name, source } = item;
    const id = randomUUID();
    if (source === undefined) {
        await createFolder(pastContext, owner, { id, name, parentId });
    } else {
        const file = await uploadSeedFile(context, owner, { name, source });
        await createFile(pastContext, owner, { file, id, parentId });
    }
    for (const [firstName, access] of Object.entries(item.shares ?? {})) {
        await shareItem(context, owner, id, { access, userIds: [org.getCaller(firstName).userId] });
    }
    for (const child of item.items ?? []) {
        await seedItem(context, org, child, id);
    }
    if (item.isTrashed) {
        await trashItem(pastContext, owner, id);
    }
}
