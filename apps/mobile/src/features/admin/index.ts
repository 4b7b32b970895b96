import { AdminScreen } from "./AdminScreen";

export const adminMoreScreens = {
    Admin: { linking: "admin", screen: AdminScreen },
};
