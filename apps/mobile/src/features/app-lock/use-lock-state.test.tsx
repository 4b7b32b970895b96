import { createFakePlatform } from "@kontor/testing/fake-platform";
import { act, renderHook } from "@testing-library/react-native";

import { createFakeAppPlatform } from "../../../test/fake-app-platform";
import { PlatformContext } from "../../platform";
import { useLockState } from "./use-lock-state";

afterEach(() => jest.useRealTimers());

test.each([
    { elapsedMs: 59_000, expected: "unlocked", isEnabled: true },
    { elapsedMs: 60_000, expected: "locked", isEnabled: true },
    { elapsedMs: -1000, expected: "locked", isEnabled: true },
    { elapsedMs: 60_000, expected: "unlocked", isEnabled: false },
])(
    "is $expected after $elapsedMs ms in the background with isEnabled $isEnabled",
    async ({ elapsedMs, expected, isEnabled }) => {
        jest.useFakeTimers();
        const platform = createFakeAppPlatform(createFakePlatform());
        const { result } = await renderHook(() => useLockState(isEnabled), {
            wrapper: ({ children }) => (
                <PlatformContext value={platform}>{children}</PlatformContext>
            ),
        });
        await act(() => result.current.unlock());

        await act(() => platform.lifecycle.setForeground(false));
        jest.setSystemTime(Date.now() + elapsedMs);
        await act(() => platform.lifecycle.setForeground(true));

        expect(result.current.lockState).toBe(expected);
    },
);
