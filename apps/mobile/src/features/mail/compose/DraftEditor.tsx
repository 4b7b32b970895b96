import type { OpenedDraft } from "@kontor/client/mail";
import type { ReactNode } from "react";

import { hasOwnText } from "@kontor/client/mail";
import { sendMailBodyBodyTextMax } from "@kontor/client/schemas";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import {
    Banner,
    FieldError,
    OfflineBanner,
    PlainInput,
    Screen,
    ScrollBody,
    Text,
} from "../../../components";
import { AttachmentCard } from "../../files";
import { DraftHeader } from "./DraftHeader";
import { EnvelopeFields } from "./EnvelopeFields";
import { QuotedMessage } from "./QuotedMessage";
import { useDraftEditor } from "./use-draft-editor";

const START_OF_TEXT = { end: 0, start: 0 };

interface DraftEditorProps {
    /** Read on mount only. */
    openedDraft: OpenedDraft;
    title: string;
}

export function DraftEditor({ openedDraft, title }: DraftEditorProps): ReactNode {
    const { t } = useTranslation(["mail", "errors"]);
    const editor = useDraftEditor(openedDraft);
    const { changeValues, errors, values } = editor;
    const { attachments, source } = values;
    const bodyRef = useRef<TextInput>(null);
    // The caret starts above the signature. From the first focus on it is the member's to move.
    const [wasBodyFocused, setWasBodyFocused] = useState(false);

    return (
        <Screen>
            <DraftHeader editor={editor} title={title} />
            <OfflineBanner message={t("compose.offline")} />
            {openedDraft.errorCode && (
                <Banner
                    icon="alert-circle"
                    message={t(`errors:${openedDraft.errorCode}`)}
                    tone="accent"
                />
            )}
            {openedDraft.isSendWithdrawn && (
                <Banner icon="alert-circle" message={t("compose.withdrawn")} tone="accent" />
            )}
            <ScrollBody className="gap-2 pt-0">
                <EnvelopeFields editor={editor} onNext={() => bodyRef.current?.focus()} />
                {attachments.map((file) => (
                    <AttachmentCard
                        file={file}
                        key={file.id}
                        onRemove={() =>
                            changeValues({
                                attachments: attachments.filter((other) => other !== file),
                            })
                        }
                    />
                ))}
                <FieldError message={errors.attachments} />
                <View className="grow">
                    {/* The native placeholder does not show once the text has a signature. */}
                    {!hasOwnText(values.bodyText) && (
                        <Text aria-hidden className="absolute py-2.5" tone="muted">
                            {t("compose.placeholder")}
                        </Text>
                    )}
                    <PlainInput
                        autoFocus={source?.mode === "reply"}
                        className="relative min-h-40 grow leading-[21px]"
                        label={t("field.body")}
                        maxLength={sendMailBodyBodyTextMax}
                        multiline
                        onChangeText={(bodyText) => changeValues({ bodyText })}
                        onFocus={() => setWasBodyFocused(true)}
                        ref={bodyRef}
                        scrollEnabled={false}
                        selection={wasBodyFocused ? undefined : START_OF_TEXT}
                        value={values.bodyText}
                    />
                </View>
                {source?.attribution ? (
                    <QuotedMessage
                        onRemove={() => changeValues({ source: { ...source, attribution: null } })}
                        source={source}
                    />
                ) : null}
            </ScrollBody>
        </Screen>
    );
}
