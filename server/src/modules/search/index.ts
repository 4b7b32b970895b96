export { createMessageLister, removeMessageEntries, saveMessageEntries } from "./message-index.ts";
export { createRecordLister, indexRecords, removeRecords } from "./record-index.ts";
export { replaceRecordScopes } from "./record-scopes.ts";
export { type SearchQuery, searchQuerySchema } from "./schemas.ts";
export { searchRecords } from "./service.ts";
