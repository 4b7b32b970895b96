export { assertSupportedApiVersion, isAppOutdated } from "./api-version";
export { useServerInfo } from "./use-server-info";
