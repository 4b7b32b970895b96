import { BackHandler } from "react-native";

import { backButton } from "./back-button";

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(BackHandler, "addEventListener").mockReturnValue(subscription);

test("reports an intercepted press as handled", () => {
    const listener = jest.fn();
    backButton.intercept(listener);

    const isHandled = addEventListener.mock.lastCall?.[1]({
        timeStamp: 0,
        type: "hardwareBackPress",
    });

    expect(isHandled).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
});

test("removes the native listener on unsubscribe", () => {
    const unsubscribe = backButton.intercept(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
