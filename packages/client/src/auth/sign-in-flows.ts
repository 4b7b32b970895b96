import type { InvitationPreview, ResetPasswordBody } from "../api";
import type { Client } from "../session";
import type { AppLink } from "./app-link";

import { z } from "zod";

import { ApiError, createPublicApi } from "../api";

const healthSchema = z.object({ status: z.literal("ok") });

/** Stores `serverUrl` for the next sign-in, if a Kontor server answers there. */
export async function selectServer(client: Client, serverUrl: string): Promise<void> {
    const { data } = await createPublicApi(serverUrl).getHealth();
    if (!healthSchema.safeParse(data).success) {
        throw new ApiError("network_error", `serverUrl ${serverUrl} is not a Kontor server`);
    }
    await client.setServerUrl(serverUrl);
}

/** Contacts the link's server, so call it only after the member has confirmed that address. */
export async function previewInvitation({ serverUrl, token }: AppLink): Promise<InvitationPreview> {
    return (await createPublicApi(serverUrl).previewInvitation({ token })).data;
}

export async function joinOrg(
    client: Client,
    { serverUrl, token }: AppLink,
    account: { displayName: string; password: string },
): Promise<void> {
    await client.setServerUrl(serverUrl);
    await client.acceptInvitation({ ...account, token });
}

/** Sets the new password and signs in with it. */
export async function resetPassword(client: Client, reset: ResetPasswordBody): Promise<void> {
    await client.getPublicApi().resetPassword(reset);
    await client.signIn({ email: reset.email, password: reset.newPassword });
}
