import type { MailAddress } from "@kontor/client/api";
import type { RecipientInput } from "@kontor/client/mail";
import type { ReactNode, Ref } from "react";
import type { TextInput } from "react-native";

import { isValidRecipient, listRecipients, parseRecipients } from "@kontor/client/mail";
import { useMemberSearch } from "@kontor/client/members";
import { View } from "react-native";

import { type IconName, InlineField, ListRow } from "../../components";
import { MemberAvatar } from "./MemberAvatar";
import { RecipientChip } from "./RecipientChip";

const MAX_SUGGESTION_COUNT = 4;
/** An address that a separator follows, as after a typed comma or in a pasted list. */
const COMPLETED_ADDRESS = /@.*[\s,;>]/;

interface RecipientFieldProps {
    autoFocus?: boolean;
    error?: string;
    icon?: IconName;
    label: string;
    onChange: (value: RecipientInput) => void;
    /** Runs when the return key is pressed in the empty input. */
    onNext?: () => void;
    placeholder?: string;
    ref?: Ref<TextInput>;
    suggestsMembers?: boolean;
    trailing?: ReactNode;
    value: RecipientInput;
}

export function RecipientField({
    onChange,
    onNext,
    placeholder,
    suggestsMembers = true,
    value,
    ...props
}: RecipientFieldProps): ReactNode {
    const { addresses, text } = value;

    function commitInput(input: RecipientInput): void {
        onChange({ addresses: listRecipients(input), text: "" });
    }

    return (
        <View>
            <InlineField
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                inputMode="email"
                onBlur={() => {
                    // Other text stays, because a press on a suggestion also blurs the input.
                    if (text && parseRecipients(text).every(isValidRecipient)) commitInput(value);
                }}
                onChangeText={(newText) => {
                    const input = { addresses, text: newText };
                    if (COMPLETED_ADDRESS.test(newText)) commitInput(input);
                    else onChange(input);
                }}
                onKeyPress={({ nativeEvent }) => {
                    if (nativeEvent.key === "Backspace" && text === "") {
                        onChange({ addresses: addresses.slice(0, -1), text });
                    }
                }}
                onSubmitEditing={() => (text === "" ? onNext?.() : commitInput(value))}
                placeholder={addresses.length === 0 ? placeholder : undefined}
                value={text}
                {...props}
            >
                {addresses.map((address) => (
                    <RecipientChip
                        address={address}
                        key={address.email}
                        onRemove={() =>
                            onChange({
                                addresses: addresses.filter((other) => other !== address),
                                text,
                            })
                        }
                    />
                ))}
            </InlineField>
            {suggestsMembers && text.trim() !== "" && (
                <Suggestions
                    input={value}
                    onSelect={(address) =>
                        commitInput({ addresses: [...addresses, address], text: "" })
                    }
                />
            )}
        </View>
    );
}

interface SuggestionsProps {
    input: RecipientInput;
    onSelect: (address: MailAddress) => void;
}

function Suggestions({ input, onSelect }: SuggestionsProps): ReactNode {
    return useMemberSearch(input.text)
        .filter((member) => !input.addresses.some(({ email }) => email === member.email))
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(({ displayName, email, id }) => (
            <View className="pt-2" key={id}>
                <ListRow
                    leading={<MemberAvatar id={id} />}
                    onPress={() => onSelect({ email, name: displayName })}
                    subtitle={email}
                    title={displayName}
                />
            </View>
        ));
}
