export type { Migration } from "./migrate";
export { type DatabaseHandle, openDatabase } from "./open-database";
export type { Database, LocalTables, TableName } from "./tables";
