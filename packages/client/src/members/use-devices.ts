import type { UseMutationResult } from "@tanstack/react-query";

import type { Device } from "../api";
import type { PagedList } from "../session";

import { useMutation } from "@tanstack/react-query";

import { usePagedList, useSession } from "../session";

const DEVICES_KEY = ["devices"];

export function useDevices(userId: string): PagedList<Device> {
    const { api } = useSession();
    return usePagedList({
        queryKey: [...DEVICES_KEY, userId],
        fetchPage: (cursor) => api.listDevices(userId, { cursor }),
        // Only the devices' owner receives a socket event when they change.
        staleTime: 0,
    });
}

export function useRevokeDevice(): UseMutationResult<unknown, Error, string> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: (deviceId) => api.revokeDevice(deviceId),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
    });
}
