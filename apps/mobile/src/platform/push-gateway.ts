import type { PushGateway } from "@kontor/client/platform";

import {
    addNotificationReceivedListener,
    getDevicePushTokenAsync,
    type Notification,
} from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

const pushDataSchema = z.record(z.string(), z.string());

export const pushGateway: PushGateway = {
    async register() {
        // An Android token needs a Firebase project, and the app contains none.
        if (Platform.OS === "android") return null;
        return z.string().parse((await getDevicePushTokenAsync()).data);
    },
    onReceive(listener) {
        const subscription = addNotificationReceivedListener((notification) => {
            const { data } = pushDataSchema.safeParse(notification.request.content.data);
            if (data && isPush(notification)) listener(data);
        });
        return () => subscription.remove();
    },
};

export function isPush({ request: { trigger } }: Notification): boolean {
    return trigger !== null && "type" in trigger && trigger.type === "push";
}
