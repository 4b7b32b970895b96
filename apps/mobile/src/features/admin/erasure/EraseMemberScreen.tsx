import type { Member } from "@kontor/client/api";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useEraseMember } from "@kontor/client/personal-data";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    FactList,
    FormHeader,
    OfflineBanner,
    Screen,
    SectionLabel,
    useConfirm,
} from "../../../components";
import { PersonPicker } from "../../people";

const EFFECTS = [
    { icon: "trash-outline", name: "erased", tone: "accent" },
    { icon: "swap-horizontal-outline", name: "inherited", tone: "muted" },
    { icon: "receipt-outline", name: "kept", tone: "muted" },
] as const;

export function EraseMemberScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
    const { t } = useTranslation(["privacy", "common"]);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const memberName = useMember(route.params.userId)?.displayName ?? "";
    const eraseMember = useEraseMember(route.params.userId);

    async function confirmErasure(heir: Member): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("erasure.confirm"),
            message: t("erasure.message", { heir: heir.displayName }),
            title: t("erasure.question", { name: memberName }),
        });
        if (isConfirmed) {
            await eraseMember.mutateAsync(heir.id);
            navigation.goBack();
        }
    }

    return (
        <Screen>
            <FormHeader subtitle={memberName} title={t("erasure.title")} />
            <OfflineBanner message={t("common:reconnectToSave")} />
            <PersonPicker
                header={
                    <View className="gap-2 px-4 pt-4">
                        <FactList
                            facts={EFFECTS.map(({ name, ...effect }) => ({
                                ...effect,
                                text: t(`erasure.${name}.text`),
                                title: t(`erasure.${name}.title`),
                            }))}
                        />
                        <SectionLabel label={t("erasure.heirLabel")} />
                    </View>
                }
                onSelect={confirmErasure}
            />
        </Screen>
    );
}
