import type { UseQueryResult } from "@tanstack/react-query";

import type { ChannelDevice, EncryptionStatus } from "./channel-devices";
import type { EncryptionProgress } from "./progress";

import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useLocalQuery, useSession } from "../../session";
import {
    acceptDevice,
    fetchServerGroup,
    getEncryptionStatus,
    listChannelDevices,
    setDeviceVerified,
} from "./channel-devices";

/** For the form's hint. The server enforces it. */
export const MAX_E2E_CHANNEL_MEMBER_COUNT = 100;

interface ChannelDevices {
    /** Undefined until the server's list has arrived or failed. */
    devices: ChannelDevice[] | undefined;
    query: UseQueryResult;
    acceptDevice: (device: ChannelDevice) => Promise<void>;
    setVerified: (device: ChannelDevice, isVerified: boolean) => Promise<void>;
}

export function useEncryptionStatus(channelId: string): EncryptionStatus | undefined {
    return useLocalQuery({
        queryKey: ["encryption-status", channelId],
        tables: ["channelMembers", "mlsDevices", "mlsGroups"],
        query: (database) => getEncryptionStatus(database, channelId),
    }).data;
}

export function useEncryptionProgress(channelId: string): EncryptionProgress | undefined {
    const { store } = useSession().services.chat.e2e.progress;
    return useStore(store, ({ tasks }) => tasks.find((task) => task.channelId === channelId));
}

export function useResetEncryption(channelId: string): () => Promise<void> {
    const { updateGroup } = useSession().services.chat.e2e;
    return () => updateGroup(channelId, { isReset: true });
}

export function useChannelDevices(channelId: string): ChannelDevices {
    const session = useSession();
    const query = useQuery({
        queryKey: ["channel-devices", channelId],
        queryFn: async () => (await fetchServerGroup(session, channelId)).devices,
        staleTime: 0,
    });
    const { data: devices } = useLocalQuery({
        queryKey: ["channel-devices", channelId, query.dataUpdatedAt],
        tables: ["mlsDevices", "mlsGroups"],
        query: (database) => listChannelDevices(database, channelId, query.data),
        enabled: !query.isPending,
        placeholderData: keepPreviousData,
    });
    return {
        devices,
        query,
        acceptDevice: ({ deviceId }) => acceptDevice(session, deviceId),
        setVerified: (device, isVerified) =>
            setDeviceVerified(session, device, { isVerified, visibleDevices: devices ?? [] }),
    };
}
