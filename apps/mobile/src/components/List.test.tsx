import type { ComponentProps } from "react";

import { ApiError } from "@kontor/client/api";
import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "../../test/render-component";
import { List } from "./List";
import { Text } from "./Text";

function renderList(props: Partial<ComponentProps<typeof List<string>>>) {
    return renderComponent(
        <List<string>
            empty={<Text>No files</Text>}
            getKey={(item) => item}
            items={undefined}
            renderItem={(item) => <Text>{item}</Text>}
            {...props}
        />,
    );
}

test("shows a skeleton before the first load completes", async () => {
    await renderList({ items: undefined });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("shows the empty state without items", async () => {
    await renderList({ items: [] });

    expect(screen.getByText("No files")).toBeOnTheScreen();
});

test("shows no results when a filter matches nothing", async () => {
    await renderList({ isFiltered: true, items: [] });

    expect(screen.getByText("No results")).toBeOnTheScreen();
});

test("shows the offline state when nothing is cached", async () => {
    await renderList({
        query: { error: new ApiError("network_error", "offline"), refetch: jest.fn() },
    });

    expect(screen.getByText("No connection")).toBeOnTheScreen();
});

test("retries a failed first load", async () => {
    const refetch = jest.fn();
    await renderList({ query: { error: new Error("request failed"), refetch } });

    await userEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(refetch).toHaveBeenCalledTimes(1);
});

test("keeps cached items when a refetch fails", async () => {
    await renderList({
        items: ["Rota.xlsx"],
        query: { error: new Error("request failed"), refetch: jest.fn() },
    });

    expect(await screen.findByText("Rota.xlsx")).toBeOnTheScreen();
});

test("offers a retry above cached items when a refetch fails", async () => {
    const refetch = jest.fn();
    await renderList({
        items: ["Rota.xlsx"],
        query: { error: new Error("request failed"), refetch },
    });

    await userEvent.press(screen.getByRole("button", { name: "Retry" }));

    expect(refetch).toHaveBeenCalledTimes(1);
});
