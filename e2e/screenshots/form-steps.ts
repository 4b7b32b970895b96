import type { Step } from "./screen";

/** Leaves a form that has changes, which would otherwise block the next navigation. */
export const DISCARD_FORM: Step[] = [
    ["button", "common:close"],
    ["button", "common:discard$"],
];
