import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "../../../test/render-component";
import { FormHeader } from "../layout/FormScreen";
import { useDiscardGuard } from "./use-discard-guard";

const Stack = createNativeStackNavigator();

function ChangedForm() {
    const navigation = useNavigation();
    const { disableGuard } = useDiscardGuard(true);

    function saveForm() {
        disableGuard();
        navigation.goBack();
    }

    return <FormHeader submit={{ label: "Save", onPress: saveForm }} title="New task" />;
}

async function pressButton(name: string) {
    await userEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(async () => {
    await renderComponent(
        <NavigationContainer initialState={{ routes: [{ name: "Home" }, { name: "Form" }] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home">{() => null}</Stack.Screen>
                <Stack.Screen component={ChangedForm} name="Form" />
            </Stack.Navigator>
        </NavigationContainer>,
    );
});

test("keeps the form when the member keeps editing", async () => {
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByText("New task")).toBeOnTheScreen();
});

test("closes the form when the member discards the changes", async () => {
    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.queryByText("New task", { includeHiddenElements: true })).toBeNull();
});

test("closes a saved form without a confirmation", async () => {
    await pressButton("Save");

    expect(screen.queryByText("New task", { includeHiddenElements: true })).toBeNull();
});
