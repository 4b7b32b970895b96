import type { ReactNode } from "react";

import { type ChannelSummary, useRenameChannel } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import {
    FormHeader,
    OfflineBanner,
    ScrollBody,
    useSaveForm,
    useZodForm,
} from "../../../components";
import { renameChannelSchema } from "../channel-form-schemas";
import { ChannelLoader, type ChannelScreenProps } from "../ChannelLoader";
import { ChannelNameField } from "../ChannelNameField";

export function RenameChannelScreen({ route }: ChannelScreenProps): ReactNode {
    return (
        <ChannelLoader channelId={route.params.channelId}>
            {(channel) => <RenameChannelForm channel={channel} />}
        </ChannelLoader>
    );
}

function RenameChannelForm({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation(["chat", "common"]);
    const renameChannel = useRenameChannel(channel.id);
    const form = useZodForm(renameChannelSchema, { name: channel.title });
    const submit = useSaveForm(form, { saveValues: ({ name }) => renameChannel.mutateAsync(name) });

    return (
        <>
            <FormHeader
                submit={{ label: t("common:save"), ...submit }}
                title={t("details.rename")}
            />
            <OfflineBanner message={t("details.offline")} />
            <ScrollBody>
                <ChannelNameField
                    control={form.control}
                    hint={t("details.renameHint")}
                    name="name"
                    onSubmitEditing={submit.onPress}
                />
            </ScrollBody>
        </>
    );
}
