jest.mock("../global.css", () => ({}));
jest.mock("@gorhom/bottom-sheet", () => ({
    __esModule: true,
    ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () => {
    const { memo } = jest.requireActual<{ memo: (component: unknown) => unknown }>("react");
    const mock = jest.requireActual<Record<string, unknown>>(
        "react-native-keyboard-controller/jest",
    );
    // The real export is a component object. FlashList would call the mock's class as a function.
    return { ...mock, KeyboardAwareScrollView: memo(mock.KeyboardAwareScrollView) };
});
jest.mock(
    "react-native-safe-area-context",
    () =>
        jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// Metro bundles the source. Babel finds no worklets in the compiled file that Jest resolves.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
    jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// There is no layout engine, and FlashList renders no items without sizes.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));
