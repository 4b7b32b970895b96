import { screen, userEvent } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";

import { renderComponent } from "../../test/render-component";
import { Button } from "../components";
import { usePreferences } from "./preferences-context";
import { PreferencesProvider } from "./PreferencesProvider";

function SelectGermanButton() {
    const { t } = useTranslation();
    const { setPreferences } = usePreferences();
    return <Button label={t("save")} onPress={() => setPreferences({ language: "de" })} />;
}

const element = (
    <PreferencesProvider>
        <SelectGermanButton />
    </PreferencesProvider>
);

test("applies a selected language immediately", async () => {
    await renderComponent(element);

    await userEvent.press(await screen.findByText("Save"));

    expect(await screen.findByText("Speichern")).toBeOnTheScreen();
});

test("restores the selected language after a restart", async () => {
    const platform = await renderComponent(element);
    await userEvent.press(await screen.findByText("Save"));
    await screen.unmount();

    await renderComponent(element, platform);

    expect(await screen.findByText("Speichern")).toBeOnTheScreen();
});
