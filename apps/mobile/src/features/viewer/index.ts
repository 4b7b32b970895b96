export { useOpenFile } from "./use-open-file";
