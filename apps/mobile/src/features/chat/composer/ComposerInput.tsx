import type { ComposerText } from "./use-composer-text";

import { MAX_MESSAGE_LENGTH } from "@kontor/client/chat";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { FieldError, IconButton, type IconName, Text, TextField } from "../../../components";
import { MentionSuggestions } from "./MentionSuggestions";

/** The counter appears when fewer characters than this remain. */
const COUNTER_THRESHOLD = 500;

interface ComposerInputProps {
    attachButton?: ReactNode;
    autoFocus?: boolean;
    channelId: string;
    composerText: ComposerText;
    hasAttachments?: boolean;
    label: string;
    submit: { icon: IconName; isLoading?: boolean; label: string; onPress: () => unknown };
}

export function ComposerInput({
    attachButton,
    autoFocus,
    channelId,
    composerText,
    hasAttachments = false,
    label,
    submit,
}: ComposerInputProps): ReactNode {
    const inputRef = useRef<TextInput>(null);
    const { body, insertMention, mentionQuery, setCaretIndex, setText, text } = composerText;
    // The first focus puts the caret after the existing text.
    const [hasFocused, setHasFocused] = useState(false);
    const bodyLength = Array.from(body.trim()).length;
    const remainingCount = MAX_MESSAGE_LENGTH - bodyLength;

    return (
        <>
            {mentionQuery !== null && (
                <MentionSuggestions
                    channelId={channelId}
                    onSelect={(member) => {
                        insertMention(member);
                        inputRef.current?.focus();
                    }}
                    query={mentionQuery}
                />
            )}
            {remainingCount < COUNTER_THRESHOLD && (
                <LengthCounter remainingCount={remainingCount} />
            )}
            <View className="flex-row items-end gap-1 p-2">
                {attachButton ?? <View className="w-1" />}
                <TextField
                    autoFocus={autoFocus}
                    className="flex-1"
                    inputClassName="max-h-32 min-h-[42px] py-[11px]"
                    isLabelHidden
                    label={label}
                    leading={text === "" && <Placeholder text={label} />}
                    multiline
                    onChangeText={setText}
                    onSelectionChange={(event) => setCaretIndex(event.nativeEvent.selection.end)}
                    selection={hasFocused ? undefined : { end: text.length, start: text.length }}
                    onFocus={() => setHasFocused(true)}
                    ref={inputRef}
                    value={text}
                />
                <IconButton
                    isDisabled={(bodyLength === 0 && !hasAttachments) || remainingCount < 0}
                    variant="accent"
                    {...submit}
                />
            </View>
        </>
    );
}

/** The `placeholder` of a multiline input wraps, which doubles the height of the empty input. */
function Placeholder({ text }: { text: string }): ReactNode {
    return (
        <View aria-hidden className="pointer-events-none absolute inset-0 justify-center px-3">
            <Text numberOfLines={1} tone="muted">
                {text}
            </Text>
        </View>
    );
}

function LengthCounter({ remainingCount }: { remainingCount: number }): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <View className="px-4 pt-2">
            {remainingCount < 0 ? (
                <FieldError
                    message={t("composer.tooLong", {
                        count: -remainingCount,
                        limit: MAX_MESSAGE_LENGTH,
                    })}
                />
            ) : (
                <Text variant="caption">{t("composer.remaining", { count: remainingCount })}</Text>
            )}
        </View>
    );
}
