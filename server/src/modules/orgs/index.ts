export { createOrgsModule } from "./module.ts";
export { type Org, orgSchema } from "./schemas.ts";
export {
    assertPasswordsAllowed,
    createOrg,
    discoverOrg,
    findOrgByDomain,
    getEmailDomain,
    getOrg,
    lockOrgAccounts,
} from "./service.ts";
