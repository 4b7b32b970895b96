import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { AnswerMailInvitationBodyResponse, FileInfo, MailMessage } from "../api";

import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";

import { useSession } from "../session";
import { mailKeys } from "./query-keys";

export function useMailMessage(mailId: string | undefined): UseQueryResult<MailMessage> {
    const { api } = useSession();
    return useQuery({
        queryKey: mailKeys.message(mailId ?? ""),
        queryFn: mailId ? async () => (await api.getMail(mailId)).data : skipToken,
    });
}

/** Data URIs, because the page that shows them can read neither files nor the network. */
export function useInlineImageUris(images: FileInfo[]): string[] | undefined {
    const { files } = useSession().services;

    async function readDataUri(image: FileInfo): Promise<string> {
        const bytes = await files.readFile(image, 0, image.sizeBytes);
        return `data:${image.mimeType};base64,${fromByteArray(bytes)}`;
    }

    return useQuery({
        queryKey: ["mail-images", images.map(({ id }) => id)],
        queryFn: images.length > 0 ? () => Promise.all(images.map(readDataUri)) : skipToken,
        gcTime: 0,
    }).data;
}

export function useAnswerInvitation(
    eventId: string,
): UseMutationResult<unknown, Error, AnswerMailInvitationBodyResponse> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: (response) => api.answerMailInvitation(eventId, { response }),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: mailKeys.all }),
    });
}
