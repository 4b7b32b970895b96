import { SearchScreen } from "./SearchScreen";

export const searchMoreScreens = {
    Search: { linking: "search", screen: SearchScreen },
};
