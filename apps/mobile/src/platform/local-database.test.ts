import { createFakePlatform } from "@kontor/testing/fake-platform";

import { createLocalDatabase } from "./local-database";

const mockStatement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockDatabase = { execAsync: jest.fn(), prepareAsync: () => mockStatement };
const mockDirectory = { exists: true, delete: jest.fn() };

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(10) }));
jest.mock("expo-file-system", () => ({ Directory: jest.fn(() => mockDirectory), Paths: {} }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: () => mockDatabase }));

beforeEach(() => {
    jest.clearAllMocks();
});

function createAdapter() {
    const { secureStorage } = createFakePlatform();
    return { secureStorage, localDatabase: createLocalDatabase(secureStorage) };
}

it("stores a random 256-bit key for a new database", async () => {
    const { secureStorage, localDatabase } = createAdapter();

    await localDatabase.open();

    expect(await secureStorage.getItem("databaseKey")).toBe("0a".repeat(32));
});

it("sets the stored key before any other statement", async () => {
    const { secureStorage, localDatabase } = createAdapter();
    await secureStorage.setItem("databaseKey", "beef");

    await localDatabase.open();

    expect(mockDatabase.execAsync).toHaveBeenNthCalledWith(1, `pragma key = "x'beef'"`);
});

it("returns the rows and change count of a statement", async () => {
    const connection = await createAdapter().localDatabase.open();
    mockStatement.executeAsync.mockResolvedValueOnce({
        changes: 1,
        getAllAsync: () => [{ id: 7 }],
    });

    const result = await connection.execute("delete from notes returning id", []);

    expect(result).toEqual({ rows: [{ id: 7 }], changedRowCount: 1 });
});

it("finalizes a statement that fails", async () => {
    const connection = await createAdapter().localDatabase.open();
    mockStatement.executeAsync.mockRejectedValueOnce(new Error("Disk full"));

    await expect(connection.execute("vacuum", [])).rejects.toThrow("Disk full");

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("erases the files and the key", async () => {
    const { secureStorage, localDatabase } = createAdapter();
    await localDatabase.open();

    await localDatabase.erase();

    expect(mockDirectory.delete).toHaveBeenCalledTimes(1);
    expect(await secureStorage.getItem("databaseKey")).toBeNull();
});
