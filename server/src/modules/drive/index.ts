export { createFile, createFolder } from "./create.ts";
export { createDriveModule } from "./module.ts";
export { shareItem } from "./shares.ts";
export { trashItem } from "./trash.ts";
