import { ApiError } from "@kontor/client/api";
import { screen, userEvent } from "@testing-library/react-native";
import { type ComponentProps, useState } from "react";

import { renderComponent } from "../../test/render-component";
import { Button } from "./Button";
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

/** A button in the header replaces the items. */
function ChangingList(props: { initialItems: string[] | undefined; nextItems: string[] }) {
    const [items, setItems] = useState(props.initialItems);
    return (
        <List
            empty={null}
            getKey={(item) => item}
            header={<Button label="Change" onPress={() => setItems(props.nextItems)} />}
            items={items}
            renderItem={(item) => <Text>{item}</Text>}
        />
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

test("keeps the header mounted when the items arrive", async () => {
    await renderComponent(<ChangingList initialItems={undefined} nextItems={["Rota.xlsx"]} />);
    const headerButton = screen.getByRole("button", { name: "Change" });

    await userEvent.press(headerButton);

    await screen.findByText("Rota.xlsx");
    expect(headerButton).toBeOnTheScreen();
});

test("ignores a late layout event of a removed row", async () => {
    await renderComponent(<ChangingList initialItems={["Rota", "Budget"]} nextItems={["Rota"]} />);
    const cell = (await screen.findByText("Budget")).parent?.parent;
    const handleLayout = cell?.props.onLayout;

    await userEvent.press(screen.getByRole("button", { name: "Change" }));

    const layout = { height: 44, width: 390, x: 0, y: 44 };
    expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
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
