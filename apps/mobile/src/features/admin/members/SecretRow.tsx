import type { ReactNode } from "react";

import type { IconName } from "../../../components";

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, KeyRow, MenuRow, Sheet, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { usePlatform } from "../../../platform";

interface Secret {
    expiresAt: string;
    value: string;
}

interface SecretRowProps {
    createSecret: () => Promise<Secret | undefined>;
    icon: IconName;
    isCode?: boolean;
    recipient: string;
    subtitle: string;
    title: string;
}

/** A menu row that creates a one-time link or code and shows it for handing over. */
export function SecretRow({
    createSecret,
    isCode,
    recipient,
    ...props
}: SecretRowProps): ReactNode {
    const { t } = useTranslation("admin");
    const { formatDateTime } = useFormats();
    const { links } = usePlatform();
    const [secret, setSecret] = useState<Secret>();
    return (
        <>
            <MenuRow onPress={async () => setSecret(await createSecret())} {...props} />
            {secret && (
                <Sheet isOpen onClose={() => setSecret(undefined)} title={props.title}>
                    <View className="gap-4 px-4">
                        <Text tone="muted">
                            {t("secret.message", {
                                recipient,
                                time: formatDateTime(secret.expiresAt),
                            })}
                        </Text>
                        <KeyRow
                            copyLabel={t("secret.copy")}
                            isLarge={isCode}
                            value={secret.value}
                        />
                        <Button
                            icon="share-outline"
                            label={t("secret.share")}
                            onPress={() => links.shareText(secret.value)}
                        />
                    </View>
                </Sheet>
            )}
        </>
    );
}
