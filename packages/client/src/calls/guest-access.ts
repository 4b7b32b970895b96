import type { CallAdmission, CallPreview } from "../api";
import type { AppLink } from "../auth";

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { z } from "zod";

import { createPublicApi } from "../api";
import { JoinCallAsGuestBody } from "../schemas";

export const guestFormSchema = z.object({
    displayName: z.string().normalize("NFC").trim().pipe(JoinCallAsGuestBody.shape.displayName),
});

/** Needs no session. */
export function useCallPreview({ serverUrl, token }: AppLink): UseQueryResult<CallPreview> {
    return useQuery({
        queryKey: ["call-preview", serverUrl, token],
        queryFn: async () => (await createPublicApi(serverUrl).previewCallLink({ token })).data,
        gcTime: 0,
    });
}

export async function joinCallAsGuest(
    { serverUrl, token }: AppLink,
    displayName: string,
): Promise<CallAdmission> {
    return (await createPublicApi(serverUrl).joinCallAsGuest({ displayName, token })).data;
}
