export { createGdprModule } from "./module.ts";
