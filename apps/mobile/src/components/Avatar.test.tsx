import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../test/render-component";
import { AvatarStack } from "./Avatar";

const people = ["Anna", "Elise", "Jonas", "Marek", "Sofia"].map((id) => ({ displayName: id, id }));

test("a stack counts the people that it does not show", async () => {
    await renderComponent(<AvatarStack maxCount={3} people={people} showsOverflowCount />);

    expect(screen.getByText("+3")).toBeOnTheScreen();
});

test("a stack that shows everyone has no count", async () => {
    await renderComponent(<AvatarStack maxCount={5} people={people} showsOverflowCount />);

    expect(screen.queryByText(/^\+/)).toBeNull();
});
