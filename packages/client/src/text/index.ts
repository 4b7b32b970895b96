export { createExcerpt } from "./excerpt";
export { foldText } from "./fold-text";
