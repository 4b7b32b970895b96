export { createExcerpt } from "./excerpt";
export { containsWords, foldText } from "./fold-text";
export { splitLinks } from "./split-links";
