export { createOrgsModule } from "./module.ts";
export { orgSchema } from "./schemas.ts";
export { createOrg, findOrgByDomain, getEmailDomain, getOrg, lockOrgAccounts } from "./service.ts";
