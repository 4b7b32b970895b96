export { indexRecords, removeRecords } from "./repository.ts";
export { type SearchQuery, searchQuerySchema } from "./schemas.ts";
export { searchRecords } from "./service.ts";
