import type { Device } from "./device";

/** Gives an `Action` the device that shows the screen. */
export type Action = (device: Device) => Promise<unknown>;

/**
 * Presses the first control with this role and name, or types `text` into it. `name` is either a
 * translation key with its namespace or text from the seed.
 */
type ControlStep = [
    role: "button" | "checkbox" | "link" | "radio" | "searchbox" | "switch" | "tab" | "textbox",
    name: string,
    text?: string,
];

export type Step = Action | ControlStep;

export type State = "empty" | "error" | "filled" | "loading" | "offline" | "signed-out";

export interface Screen {
    name: string;
    path: string;
    /** Lead from `path` to the screen. */
    steps?: Step[];
    /** Adds the state `empty`, reached by these steps in the sample organisation. */
    emptySteps?: Step[];
    /** Undo whatever would outlast a navigation, such as a call. */
    cleanupSteps?: Step[];
    /** The seeded member who is signed in. The default is an admin. */
    email?: string;
    /** The default is `["filled"]`. `signed-out` applies to all states of the screen. */
    states?: Exclude<State, "error" | "loading">[];
    /**
     * Adds the states `loading` and `error`, in which matching requests hang or fail on a device
     * with an empty cache. It is tested against the path, with and without the query string.
     */
    apiPath?: RegExp;
    /** Uses a new device and discards it afterwards, for steps that cannot be undone. */
    isIsolated?: boolean;
    /** Matches the console errors that the steps cause on purpose. */
    expectedFailure?: RegExp;
}
