import type { Migration } from "../database";

declare module "../database/tables" {
    interface LocalTables {
        recentEmoji: { character: string; usedAt: number };
    }
}

export const emojiMigrations: Migration[] = [
    {
        name: "emoji-0001-recent",
        statements: [
            "create table recent_emoji (character text primary key, used_at integer not null)",
        ],
    },
];
