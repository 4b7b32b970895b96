import type { RootOperationNode } from "kysely";

import { DeleteQueryNode, InsertQueryNode, TableNode, UpdateQueryNode } from "kysely";

/** Receives the `LocalTables` names of the tables that a commit changed. */
export type TableChangeListener = (tableNames: ReadonlySet<string>) => void;

/** Returns the `LocalTables` name of the table that `query` writes. Raw SQL is not inspected. */
export function getWrittenTableName(query: RootOperationNode): string | undefined {
    const target = getWriteTarget(query);
    return target && TableNode.is(target) ? toCamelCase(target.table.identifier.name) : undefined;
}

function getWriteTarget(query: RootOperationNode) {
    if (InsertQueryNode.is(query)) return query.into;
    if (UpdateQueryNode.is(query)) return query.table;
    if (DeleteQueryNode.is(query)) return query.from.froms[0];
    return undefined;
}

function toCamelCase(sqlName: string): string {
    return sqlName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}
