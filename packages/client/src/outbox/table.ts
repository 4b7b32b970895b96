import type { Generated } from "kysely";

import type { ClientErrorCode } from "../api";
import type { Migration } from "../database";

declare module "../database/tables" {
    interface LocalTables {
        outbox: {
            position: Generated<number>;
            id: string;
            kind: string;
            queueKey: string;
            payload: string;
            dependsOnId: string | null;
            errorCode: ClientErrorCode | null;
            notBefore: number;
            createdAt: string;
        };
    }
}

export const outboxMigrations: Migration[] = [
    {
        name: "outbox-0001-entries",
        statements: [
            `create table outbox (
                position integer primary key autoincrement,
                id text not null unique,
                kind text not null,
                queue_key text not null,
                payload text not null,
                depends_on_id text,
                error_code text,
                not_before integer not null,
                created_at text not null
            )`,
            "create index outbox_queue on outbox (queue_key, position)",
        ],
    },
];
