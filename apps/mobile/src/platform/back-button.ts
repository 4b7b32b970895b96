import type { BackButton } from "./app-platform";

import { BackHandler } from "react-native";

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
