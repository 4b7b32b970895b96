import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { Appearance } from "react-native";

import { themeColors } from "../theme/tokens";
import { createSystemUi } from "./system-ui";

jest.mock("expo-splash-screen");
jest.mock("expo-system-ui");

test("keeps the splash screen visible after creation", () => {
    createSystemUi();

    expect(preventAutoHideAsync).toHaveBeenCalled();
    expect(hide).not.toHaveBeenCalled();
});

test("removes the colour scheme override for the system theme", () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    createSystemUi().setAppearance("system", themeColors.dark.background);

    expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});
