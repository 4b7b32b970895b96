export { createTasksModule } from "./module.ts";
export type { NewTask } from "./schemas.ts";
export { createTask } from "./service.ts";
