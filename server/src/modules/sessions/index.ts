export { createAuthenticator } from "./authenticator.ts";
export { createSessionsModule } from "./module.ts";
export { type SessionTokens, sessionTokensSchema } from "./schemas.ts";
export { endOtherSessions, startSession } from "./service.ts";
