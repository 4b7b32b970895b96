import BottomSheet from "@gorhom/bottom-sheet";
import { createFakePlatform } from "@kontor/testing/fake-platform";
import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAppPlatform } from "../../../test/fake-app-platform";
import { renderComponent } from "../../../test/render-component";
import { DateTimeField } from "./DateTimeField";

jest.mock("@gorhom/bottom-sheet", () => ({
    __esModule: true,
    BottomSheetScrollView: "ScrollView",
    default: jest.fn(() => null),
}));

it("leaves vertical drags on an inline picker to its wheels", async () => {
    const platform = createFakeAppPlatform(createFakePlatform());
    platform.dateTimePicker = { kind: "inline", View: () => null };
    await renderComponent(
        <DateTimeField label="Start" mode="time" onChange={jest.fn()} value={null} />,
        platform,
    );

    await fireEvent.press(screen.getByLabelText("Start"));

    expect(jest.mocked(BottomSheet).mock.lastCall?.[0]).toMatchObject({
        enableContentPanningGesture: false,
    });
});
