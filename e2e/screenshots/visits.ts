import type { Screen, State } from "./screen";

export const ADMIN_EMAIL = "anna.lindqvist@klinikum.example";
const EMPTY_ORG_ADMIN_EMAIL = "nora.jansen@stadtwerke.example";

/** One navigation to `screen`, which yields the pictures of `states` in their order. */
export interface Visit {
    /** The member who is signed in, if any. */
    email: string | undefined;
    hasFaults: boolean;
    screen: Screen;
    states: State[];
}

/** Visits that can share a device are adjacent. */
export function listVisits(screens: Screen[], filter: RegExp): Visit[] {
    const signedOutScreens = screens.filter((screen) => hasState(screen, "signed-out"));
    const memberScreens = screens.filter((screen) => !hasState(screen, "signed-out"));

    function createVisits(candidates: Screen[], states: State[], email?: string): Visit[] {
        return candidates
            .map((screen) => ({
                email: screen.email ?? email,
                hasFaults: states.includes("error"),
                screen,
                states: states.filter(
                    (state) => hasState(screen, state) && filter.test(`${screen.name}.${state}`),
                ),
            }))
            .filter((visit) => visit.states.length > 0);
    }

    return [
        ...createVisits(memberScreens, ["filled", "offline"], ADMIN_EMAIL),
        ...createVisits(memberScreens.flatMap(createEmptyScreen), ["empty"], ADMIN_EMAIL),
        ...createVisits(memberScreens, ["loading", "error"], ADMIN_EMAIL),
        ...createVisits(memberScreens, ["empty"], EMPTY_ORG_ADMIN_EMAIL),
        ...createVisits(signedOutScreens, ["signed-out", "offline"]),
        ...createVisits(signedOutScreens, ["loading", "error"]),
    ];
}

function createEmptyScreen(screen: Screen): Screen[] {
    return screen.emptySteps ? [{ ...screen, states: ["empty"], steps: screen.emptySteps }] : [];
}

function hasState({ apiPath, states = ["filled"] }: Screen, state: State): boolean {
    return state === "loading" || state === "error" ? Boolean(apiPath) : states.includes(state);
}
