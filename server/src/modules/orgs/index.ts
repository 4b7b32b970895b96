export { createOrg } from "./service.ts";
