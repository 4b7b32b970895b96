import { waitFor } from "@testing-library/react-native";
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

import { createHaptics } from "./haptics";

jest.mock("expo-haptics");

const logger = { error: jest.fn(), warn: jest.fn() };

test("plays a medium impact for a long press", () => {
    jest.mocked(impactAsync).mockResolvedValue();

    createHaptics(logger).play("longPress");

    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Medium);
});

test("logs a failed effect", async () => {
    jest.mocked(selectionAsync).mockRejectedValue(new Error("vibrator unavailable"));

    createHaptics(logger).play("selection");

    await waitFor(() => expect(logger.warn).toHaveBeenCalledTimes(1));
});
