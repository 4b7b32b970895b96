// The entry point of the worker thread. Each export is a task.
export { tryParseHeaders } from "./parse-headers.ts";
export { tryParseMessage } from "./parse-message.ts";
