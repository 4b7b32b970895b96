export { unlinkMember, updateSso } from "./administration.ts";
export { createSsoModule } from "./module.ts";
