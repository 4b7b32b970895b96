export { createQueryClient } from "./query-client";
export { startQueryInvalidation } from "./query-invalidation";
export { queryMigrations, restoreQueries, startQueryPersistence } from "./query-persistence";
