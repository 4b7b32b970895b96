import type { RecipientInput } from "@kontor/client/mail";
import type { ReactNode } from "react";
import type { TextInput } from "react-native";

import type { DraftEditorState, RecipientFieldName } from "./use-draft-editor";

import { sendMailBodySubjectMax } from "@kontor/client/schemas";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, InlineField } from "../../../components";
import { RecipientField } from "../../people";

interface EnvelopeFieldsProps {
    editor: DraftEditorState;
    /** Runs when the return key is pressed in the last field. */
    onNext: () => void;
}

export function EnvelopeFields({ editor, onNext }: EnvelopeFieldsProps): ReactNode {
    const { t } = useTranslation("mail");
    const { changeValues, errors, values } = editor;
    const [showsCopyFields, setShowsCopyFields] = useState(
        values.cc.addresses.length + values.bcc.addresses.length > 0,
    );
    const ccRef = useRef<TextInput>(null);
    const bccRef = useRef<TextInput>(null);
    const subjectRef = useRef<TextInput>(null);

    function getFieldProps(name: RecipientFieldName) {
        return {
            error: errors[name],
            label: t(`field.${name}`),
            onChange: (value: RecipientInput) => changeValues({ [name]: value }),
            value: values[name],
        };
    }

    return (
        <View>
            <RecipientField
                autoFocus={values.to.addresses.length === 0}
                onNext={() => (ccRef.current ?? subjectRef.current)?.focus()}
                trailing={
                    !showsCopyFields && (
                        <IconButton
                            icon="chevron-down"
                            iconSize={18}
                            label={t("compose.showCopyFields")}
                            onPress={() => setShowsCopyFields(true)}
                            tone="muted"
                        />
                    )
                }
                {...getFieldProps("to")}
            />
            {showsCopyFields && (
                <>
                    <RecipientField
                        onNext={() => bccRef.current?.focus()}
                        ref={ccRef}
                        {...getFieldProps("cc")}
                    />
                    <RecipientField
                        onNext={() => subjectRef.current?.focus()}
                        ref={bccRef}
                        {...getFieldProps("bcc")}
                    />
                </>
            )}
            <InlineField
                label={t("field.subject")}
                maxLength={sendMailBodySubjectMax}
                onChangeText={(subject) => changeValues({ subject })}
                onSubmitEditing={onNext}
                ref={subjectRef}
                value={values.subject}
            />
        </View>
    );
}
