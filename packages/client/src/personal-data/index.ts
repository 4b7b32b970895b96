export { useEraseMember, useErasure } from "./use-erasure";
export { useLatestExport, useStartExport } from "./use-export";
