export const STATES = ["filled", "signed-out", "empty", "offline", "loading", "error"] as const;

export type State = (typeof STATES)[number];

/**
 * Presses the first control with this role and name, or types `text` into it. `name` is either a
 * translation key with its namespace or text from the seed.
 */
export type Step = [
    role: "button" | "checkbox" | "radio" | "searchbox" | "textbox",
    name: string,
    text?: string,
];

export interface Screen {
    name: string;
    path: string;
    /** Lead from `path` to the screen. */
    steps?: Step[];
    /** Undo whatever would outlast a navigation, such as a call. */
    cleanupSteps?: Step[];
    /** The default is `["filled"]`. */
    states?: Exclude<State, "error" | "loading">[];
    /** Adds the states `loading` and `error`, in which GET requests to this path hang or fail. */
    apiPath?: RegExp;
}

export function hasState({ apiPath, states = ["filled"] }: Screen, state: State): boolean {
    return state === "loading" || state === "error" ? Boolean(apiPath) : states.includes(state);
}
