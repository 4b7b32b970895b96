import { installRandomValues } from "./random-values";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

it("provides the native generator as crypto.getRandomValues", () => {
    installRandomValues();

    expect(crypto.getRandomValues(new Uint8Array(2))).toEqual(Uint8Array.of(7, 7));
});
