// Steps and values for the states that the seeded server is never in.
import type { ErrorCode } from "@kontor/client/api";

import type { Action, Screen, Step } from "./screen";

import { patchResponses } from "./actions";

/** A member whose Drive and mailbox appear in no list picture, so that steps can add to them. */
export const UNPICTURED_EMAIL = "tomas.novak@klinikum.example";
export const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

/** Opens `path` for the first time, while `patch` rewrites the responses from `apiPath`. */
export function openPatchedScreen<Body>(
    path: string,
    apiPath: RegExp,
    patch: (body: Body) => Body,
    ...steps: Step[]
): Omit<Screen, "name"> {
    return {
        path: "/",
        isIsolated: true,
        steps: [patchResponses(apiPath, patch), (device) => device.openPath(path), ...steps],
    };
}

/** Ends `refuseWrites`. */
export const restoreServer: Action = ({ page }) => page.unrouteAll();

/** Answers later writes to `apiPath` with `code`. */
export function refuseWrites(apiPath: RegExp, status: number, code: ErrorCode): Action {
    return ({ page, serverUrl }) =>
        page.route(
            (url) => url.origin === serverUrl && apiPath.test(url.pathname),
            (route, request) =>
                request.method() === "GET"
                    ? route.continue()
                    : route.fulfill({ json: { code, message: "" }, status }),
        );
}
