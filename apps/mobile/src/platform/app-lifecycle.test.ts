import { AppState } from "react-native";

import { createAppLifecycle } from "./app-lifecycle";

it.each([
    ["background", false],
    ["inactive", true],
    ["active", true],
] as const)("maps the state %s to isForeground %s", (state, expected) => {
    const addEventListener = jest.spyOn(AppState, "addEventListener");
    const lifecycle = createAppLifecycle();

    addEventListener.mock.lastCall?.[1](state);

    expect(lifecycle.isForeground()).toBe(expected);
});
