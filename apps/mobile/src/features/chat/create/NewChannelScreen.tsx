import type { ReactNode } from "react";

import { useCreateChannel } from "@kontor/client/chat";
import { useSession } from "@kontor/client/session";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    FieldError,
    FormHeader,
    OfflineBanner,
    Screen,
    SectionLabel,
    useDiscardGuard,
    useFormSubmit,
    useZodForm,
} from "../../../components";
import { PeoplePicker } from "../../people";
import { newChannelSchema } from "../channel-form-schemas";
import { ChannelNameField } from "../ChannelNameField";
import { EncryptionSwitch } from "../encryption/EncryptionSwitch";
import { MemberLimitBanner } from "../encryption/MemberLimitBanner";
import { useEncryptionChoice } from "../encryption/use-encryption-choice";
import { useShowNewConversation } from "./use-show-new-conversation";

export function NewChannelScreen(): ReactNode {
    const { t } = useTranslation(["chat", "common", "encryption"]);
    const { userId } = useSession();
    const createChannel = useCreateChannel();
    const showConversation = useShowNewConversation();
    const form = useZodForm(newChannelSchema, { memberIds: [], name: "" });
    const members = useController({ control: form.control, name: "memberIds" });
    const [e2e, setE2e] = useEncryptionChoice();
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);

    const submit = useFormSubmit(form, async (values) => {
        const channelId = await createChannel.mutateAsync({ ...values, e2e });
        disableGuard();
        showConversation(channelId);
    });

    return (
        <Screen>
            <FormHeader
                submit={{ label: t("common:create"), ...submit }}
                title={t("create.channel")}
            />
            <OfflineBanner message={t("create.offline")} />
            {e2e && <MemberLimitBanner memberCount={members.field.value.length + 1} />}
            <PeoplePicker
                excludedIds={[userId]}
                header={
                    <View className="gap-2 px-4 pt-4">
                        <ChannelNameField control={form.control} name="name" />
                        <SectionLabel label={t("encryption:privacy")} />
                        <EncryptionSwitch
                            hint={t("encryption:hint.channel")}
                            onChange={setE2e}
                            value={e2e ?? false}
                        />
                        <SectionLabel
                            count={members.field.value.length}
                            label={t("members.title")}
                        />
                        <FieldError message={members.fieldState.error?.message} />
                    </View>
                }
                onChange={members.field.onChange}
                selectedIds={members.field.value}
            />
        </Screen>
    );
}
