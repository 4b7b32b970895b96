import type { NetInfoState } from "@react-native-community/netinfo";

import { addEventListener, configure } from "@react-native-community/netinfo";

import { createNetworkMonitor } from "./network-monitor";

jest.mock("@react-native-community/netinfo", () => ({
    addEventListener: jest.fn(),
    configure: jest.fn(),
}));

function emitState(isConnected: boolean | null): void {
    jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

it("disables the probe of an outside host", () => {
    createNetworkMonitor();

    expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it("treats an unknown state as online", () => {
    const network = createNetworkMonitor();

    emitState(null);

    expect(network.isOnline()).toBe(true);
});

it("reports changes only", () => {
    const values: boolean[] = [];
    createNetworkMonitor().subscribe((isOnline) => values.push(isOnline));

    [true, false, false, true].forEach(emitState);

    expect(values).toEqual([false, true]);
});
