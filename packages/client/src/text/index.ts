export { createExcerpt } from "./excerpt";
export { containsWords, createWordMatcher, foldText } from "./fold-text";
export { splitLinks } from "./split-links";
