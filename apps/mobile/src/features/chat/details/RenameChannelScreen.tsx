import type { ReactNode } from "react";

import { type ChannelSummary, useRenameChannel } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
    FormHeader,
    OfflineBanner,
    ScrollBody,
    useDiscardGuard,
    useFormSubmit,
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
    const navigation = useNavigation();
    const renameChannel = useRenameChannel(channel.id);
    const form = useZodForm(renameChannelSchema, { name: channel.title });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);

    const submit = useFormSubmit(form, async ({ name }) => {
        await renameChannel.mutateAsync(name);
        disableGuard();
        navigation.goBack();
    });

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
