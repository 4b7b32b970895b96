import type { NotificationKind } from "../api";

import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useServerInfo } from "../server-info";
import { useSession } from "../session";

/**
 * Registers this device for pushes of `kinds`, again on every connection because a token can change.
 * Returns whether it is registered. Without a push gateway, the device requests no token.
 */
export function usePushRegistration(kinds: NotificationKind[]): boolean {
    const { api, platform } = useSession();
    const hasPushGateway = useServerInfo()?.hasPushGateway ?? false;
    const { data: isRegistered = false } = useQuery({
        queryKey: ["push-registration", kinds],
        async queryFn() {
            const token = await platform.pushGateway.register();
            if (token !== null) await api.registerPushToken({ kinds, token });
            return token !== null;
        },
        enabled: hasPushGateway,
        gcTime: 0,
        placeholderData: keepPreviousData,
    });
    return hasPushGateway && isRegistered;
}
