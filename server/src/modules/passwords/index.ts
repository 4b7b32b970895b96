export { hashPassword } from "./hashing.ts";
export { createPasswordsModule } from "./module.ts";
export { issueResetCode } from "./reset.ts";
export { newPasswordSchema } from "./schemas.ts";
