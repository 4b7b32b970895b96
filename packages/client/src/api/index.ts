export { ApiError, type ClientErrorCode, getErrorCode } from "./api-error";
export { type Api, createPublicApi, createSessionApi } from "./create-api";
export type { Credentials } from "./credentials";
export * from "./generated/endpoints";
export { getRetryDelayMs, isTransientError } from "./retry";
