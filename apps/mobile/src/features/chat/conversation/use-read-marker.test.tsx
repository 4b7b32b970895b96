import { renderComponent } from "../../../../test/render-component";
import { useReadMarker } from "./use-read-marker";

jest.mock("@react-navigation/native", () => ({
    ...jest.requireActual<object>("@react-navigation/native"),
    useIsFocused: () => true,
}));

async function renderReadMarker({ isAtEnd = true, isSettled = true }) {
    const markRead = jest.fn();
    function ReadMarker() {
        useReadMarker({ isSettled, items: [], markRead }, isAtEnd);
        return null;
    }
    await renderComponent(<ReadMarker />);
    return markRead;
}

it("marks the conversation read at its newest message", async () => {
    expect(await renderReadMarker({})).toHaveBeenCalled();
});

it("does not mark it read while its unread messages load", async () => {
    expect(await renderReadMarker({ isSettled: false })).not.toHaveBeenCalled();
});

it("does not mark it read above its newest message", async () => {
    expect(await renderReadMarker({ isAtEnd: false })).not.toHaveBeenCalled();
});
