import type { MailAddress } from "@kontor/client/api";
import type { ReactNode } from "react";

import { formatAddress, getDisplayName, isValidRecipient } from "@kontor/client/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionSheet, Chip, useCopyText } from "../../components";

interface RecipientChipProps {
    address: MailAddress;
    onRemove: () => void;
}

export function RecipientChip({ address, onRemove }: RecipientChipProps): ReactNode {
    const { t } = useTranslation(["mail", "common"]);
    const copyText = useCopyText();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const isValid = isValidRecipient(address);
    return (
        <View className="max-w-full">
            <Chip
                accessibilityLabel={formatAddress(address)}
                isSelected={!isValid}
                label={getDisplayName(address)}
                onPress={() => setIsMenuOpen(true)}
                trailingIcon={isValid ? undefined : "alert-circle"}
            />
            <ActionSheet
                actions={[
                    {
                        icon: "copy-outline",
                        label: t("compose.copyAddress"),
                        onPress: () => copyText(address.email),
                    },
                    {
                        icon: "close",
                        isDestructive: true,
                        label: t("common:remove"),
                        onPress: onRemove,
                    },
                ]}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                title={address.email}
            />
        </View>
    );
}
