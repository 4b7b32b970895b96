import { BackHandler } from "react-native";

import type { BackButton } from "./app-platform";

export const backButton: BackButton = {
    intercept(listener) {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            listener();
            return true;
        });
        return () => {
            subscription.remove();
        };
    },
};
