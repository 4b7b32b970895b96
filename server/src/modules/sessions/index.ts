export { createAuthenticator } from "./authenticator.ts";
export { createSessionsModule } from "./module.ts";
export { startSession } from "./service.ts";
