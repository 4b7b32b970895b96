export { createMetricsModule } from "./module.ts";
