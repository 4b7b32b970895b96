export type { Client, SessionEndReason, SessionState } from "./client";
export { ClientProvider } from "./ClientProvider";
export { normalizeServerUrl } from "./server-url";
export type { Services, Session, SessionContext, SessionService } from "./session-context";
export { useConnectionState, useIsOnline } from "./use-connection";
export { useLocalQuery } from "./use-local-query";
export { type PagedList, usePagedList } from "./use-paged-list";
export { useClient, useServerUrl, useSession, useSessionState } from "./use-session";
export { useUnsentCount } from "./use-unsent-count";
