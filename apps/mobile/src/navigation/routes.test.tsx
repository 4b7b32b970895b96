import type { TestClient } from "@kontor/testing/test-client";
import type { NavigationState, PartialState } from "@react-navigation/native";

import { createTestClient } from "@kontor/testing/test-client";
import { configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { createFakeAppPlatform } from "../../test/fake-app-platform";
import { pressButton } from "../../test/interactions";
import {
    compileNativeStyles,
    installNativeStyles,
    listStyleFaults,
} from "../../test/native-styles";
import { createPopulatedOrg, type PopulatedOrg } from "../../test/populated-org";
import { ROUTE_CASES } from "../../test/route-cases";
import { App } from "../App";
import { rootStack } from "./root-stack";

interface StaticNavigator {
    config: { groups?: Record<string, { screens: object }>; screens?: object };
}

let mockInitialState: PartialState<NavigationState> | undefined;
let org: PopulatedOrg;
let signedOutDevice: TestClient;

// Not every route has a URL, so the navigator starts from a state instead.
jest.mock("@react-navigation/native", () => {
    const actual = jest.requireActual("@react-navigation/native");
    return {
        ...actual,
        createStaticNavigation(navigator: unknown) {
            const Container = actual.createStaticNavigation(navigator);
            return (props: object) => <Container {...props} initialState={mockInitialState} />;
        },
    };
});

const consoleSpies = (["error", "log", "warn"] as const).map((name) => jest.spyOn(console, name));
const routePaths = new Map(listRoutePaths(rootStack).map((path) => [path.at(-1), path]));
const styleData = compileNativeStyles();

configure({ asyncUtilTimeout: 25_000 });
installNativeStyles(styleData);

beforeAll(async () => {
    // Updates from the server arrive outside `act`, of which React would warn.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    [org, signedOutDevice] = await Promise.all([createPopulatedOrg(), createTestClient()]);
    await Promise.all([org.device.client.stop(), signedOutDevice.client.stop()]);
});

afterAll(() => Promise.all([org.device.close(), signedOutDevice.close()]));

/** Lists, for each screen, the route names from the root navigator down to it. */
function listRoutePaths({ config: { groups = {}, screens = {} } }: StaticNavigator): string[][] {
    return [screens, ...Object.values(groups).map((group) => group.screens)]
        .flatMap((screensByName) => Object.entries(screensByName))
        .flatMap(([name, route]) => {
            const target = route.screen ?? route;
            return target.config ? listRoutePaths(target).map((path) => [name, ...path]) : [[name]];
        });
}

function createState([name = "", ...rest]: string[], params?: object): typeof mockInitialState {
    return {
        routes: [rest.length > 0 ? { name, state: createState(rest, params) } : { name, params }],
    };
}

async function renderRoute(routeName: string): Promise<void> {
    const routePath = routePaths.get(routeName) ?? [];
    const { expectedText = "", getParams } = ROUTE_CASES[routeName] ?? {};
    const isSignedIn = (routePath[0] ?? "") in rootStack.config.groups.SignedIn.screens;
    const { client, platform } = isSignedIn ? org.device : signedOutDevice;
    mockInitialState = createState(routePath, getParams?.(org));
    for (const spy of consoleSpies) spy.mockClear();
    await render(
        <App
            defaultServerUrl={client.serverUrlStore.getState()}
            platform={createFakeAppPlatform(platform)}
        />,
    );
    await waitFor(() => {
        const options = { exact: false };
        expect([
            ...screen.queryAllByText(expectedText, options),
            ...screen.queryAllByLabelText(expectedText, options),
            ...screen.queryAllByDisplayValue(expectedText, options),
        ]).not.toHaveLength(0);
        expect(screen.queryAllByLabelText("Loading")).toHaveLength(0);
    });
}

function listConsoleMessages(): unknown[] {
    return consoleSpies.flatMap((spy) => spy.mock.calls);
}

test("has a case for each route of the navigators", () => {
    expect(Object.keys(ROUTE_CASES).sort()).toEqual([...routePaths.keys()].sort());
});

test("compiles each class of the source to a native style", () => {
    // Tailwind also takes single words of the code, such as `filter`, for classes.
    const unsupportedClassNames = Object.entries(styleData.rules ?? {})
        .filter(([className, { warnings }]) => className.includes("-") && warnings)
        .map(([className]) => className);

    expect(unsupportedClassNames).toEqual([]);
});

test.each(Object.keys(ROUTE_CASES))("renders %s with its native styles", async (routeName) => {
    await renderRoute(routeName);

    expect([...listStyleFaults(), ...listConsoleMessages()]).toEqual([]);
});

test("renders a running call with its native styles", async () => {
    await renderRoute("Call");

    await pressButton(/^(Join|Start) call/);
    await screen.findByRole("button", { name: "Leave" });

    expect([...listStyleFaults(), ...listConsoleMessages()]).toEqual([]);
});

test("renders a mail's attachments with their native styles", async () => {
    await renderRoute("MailMessage");

    const heightMessage = JSON.stringify({ height: 40, type: "height" });
    await fireEvent(screen.getByLabelText("Message"), "message", heightMessage);
    await screen.findByText("Report.pdf");

    expect([...listStyleFaults(), ...listConsoleMessages()]).toEqual([]);
});

test("resolves a class to the theme's colour and the configured rem", async () => {
    await renderRoute("SignIn");

    expect(screen.getByRole("button", { name: "Continue" })).toHaveStyle({
        backgroundColor: "rgba(217, 26, 42, 1)",
        minHeight: 48,
    });
});
