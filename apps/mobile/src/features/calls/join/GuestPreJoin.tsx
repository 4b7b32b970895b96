import type { CallPreview } from "@kontor/client/api";
import type { AppLink } from "@kontor/client/auth";
import type { ReactNode } from "react";

import { guestFormSchema, joinCallAsGuest } from "@kontor/client/calls";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit, useZodForm } from "../../../components";
import { NameField } from "../../auth";
import { PreJoin } from "./PreJoin";
import { usePreJoin } from "./use-pre-join";

interface GuestPreJoinProps {
    link: AppLink;
    preview: CallPreview;
    title: string;
}

export function GuestPreJoin({ link, preview, title }: GuestPreJoinProps): ReactNode {
    const { t } = useTranslation("calls");
    const { callId, orgName, participantCount } = preview;
    const preJoin = usePreJoin({ callId, isGuest: true, serverUrl: link.serverUrl, title });
    const form = useZodForm(guestFormSchema, { displayName: "" });
    const typedName = useWatch({ control: form.control, name: "displayName" });
    const submit = useFormSubmit(form, ({ displayName }) =>
        preJoin.joinCall(() => joinCallAsGuest(link, displayName)),
    );

    return (
        <PreJoin
            {...preJoin}
            participantCount={participantCount}
            self={{ displayName: typedName.trim() || t("participants.guest"), id: callId }}
            submit={submit}
            subtitle={orgName}
        >
            <NameField
                control={form.control}
                hint={t("preJoin.nameHint")}
                name="displayName"
                onSubmitEditing={submit.onPress}
                returnKeyType="go"
            />
        </PreJoin>
    );
}
