import type { ReactNode } from "react";

import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { DarkOverlays, OverlaySchemeProvider, useOverlayScheme } from "./OverlayScheme";
import { ThemeScope } from "./ThemeScope";

function SchemeName(): ReactNode {
    return <Text>{useOverlayScheme()}</Text>;
}

function LightApp({ children }: { children?: ReactNode }): ReactNode {
    return (
        <ThemeScope scheme="light">
            <OverlaySchemeProvider>
                {children}
                <SchemeName />
            </OverlaySchemeProvider>
        </ThemeScope>
    );
}

test("overlays are dark above a dark screen in the light theme", async () => {
    await render(
        <LightApp>
            <DarkOverlays />
        </LightApp>,
    );

    expect(screen.getByText("dark")).toBeOnTheScreen();
});

test("overlays follow the theme again after the dark screen closes", async () => {
    await render(
        <LightApp>
            <DarkOverlays />
        </LightApp>,
    );

    await screen.rerender(<LightApp />);

    expect(screen.getByText("light")).toBeOnTheScreen();
});
