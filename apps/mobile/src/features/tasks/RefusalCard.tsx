import type { ClientErrorCode, Task } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { discardRefusedChanges } from "@kontor/client/tasks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, FieldError, Text, useConfirm, useCopyText } from "../../components";

export function RefusalCard({
    errorCode,
    task,
}: {
    errorCode: ClientErrorCode;
    task: Task;
}): ReactNode {
    const { t } = useTranslation(["tasks", "common", "errors"]);
    const session = useSession();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const copyText = useCopyText();
    const isFinal = errorCode === "not_found" || errorCode === "forbidden";

    async function confirmDiscard(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:discard"),
            title: t("common:discardChanges.title"),
        });
        if (isConfirmed) {
            navigation.goBack();
            await discardRefusedChanges(session, task.id);
        }
    }

    const action = isFinal
        ? {
              label: t("refusal.copy"),
              onPress: () => copyText(`${task.title}\n\n${task.description}`.trim()),
          }
        : {
              label: t("refusal.review"),
              onPress: () => navigation.navigate("EditTask", { taskId: task.id }),
          };
    return (
        <Card className="gap-2" isHighlighted>
            <Text variant="rowTitle">{t("refusal.title")}</Text>
            <FieldError message={isFinal ? t(`refusal.${errorCode}`) : t(`errors:${errorCode}`)} />
            <View className="flex-row flex-wrap gap-2 pt-1">
                <Button isCompact variant="secondary" {...action} />
                <Button label={t("common:discard")} onPress={confirmDiscard} variant="text" />
            </View>
        </Card>
    );
}
