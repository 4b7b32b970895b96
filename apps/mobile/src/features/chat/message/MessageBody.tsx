import { type BlockNode, type ChatMessage, parseMessageBody } from "@kontor/client/chat";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { isEmojiOnly } from "./emoji-only";
import { CodeText, InlineNodes } from "./InlineNodes";

export function MessageBody({ message }: { message: ChatMessage }): ReactNode {
    const { t } = useTranslation(["chat", "encryption"]);
    const blocks = useMemo(() => parseMessageBody(message.body ?? ""), [message.body]);

    const { deleted, unreadableReason } = message;
    if (deleted || unreadableReason) {
        return (
            <Text className="italic" tone="muted">
                {t(
                    unreadableReason
                        ? `encryption:unreadable.${unreadableReason}`
                        : "message.deleted",
                )}
            </Text>
        );
    }
    const editedLabel = message.editedAt !== null && (
        <Text variant="metadata">{t("message.edited")}</Text>
    );
    if (isEmojiOnly(message.body ?? "")) {
        return (
            <Text className="text-[32px] leading-[42px]">
                {message.body}
                {editedLabel}
            </Text>
        );
    }
    const lastBlock = blocks.at(-1);
    if (editedLabel && lastBlock?.type === "paragraph") {
        return (
            <Blocks nodes={blocks.slice(0, -1)}>
                <Text>
                    <InlineNodes nodes={lastBlock.children} /> {editedLabel}
                </Text>
            </Blocks>
        );
    }
    return <Blocks nodes={blocks}>{editedLabel}</Blocks>;
}

function Blocks({ children, nodes }: { children?: ReactNode; nodes: BlockNode[] }): ReactNode {
    return (
        <View className="shrink gap-1.5">
            {nodes.map((node, index) => (
                <Block key={index} node={node} />
            ))}
            {children}
        </View>
    );
}

function Block({ node }: { node: BlockNode }): ReactNode {
    switch (node.type) {
        case "codeBlock":
            return (
                <View className="my-0.5 rounded-input border border-border bg-surface-elevated px-3 py-2">
                    <Text variant="mono">
                        <CodeText text={node.text} />
                    </Text>
                </View>
            );
        case "list":
            return (
                <View className="gap-0.5">
                    {node.items.map((item, index) => (
                        <View className="flex-row gap-1.5" key={index}>
                            <Text className="min-w-4 shrink-0 text-center" tone="muted">
                                {node.start === null ? "•" : `${String(node.start + index)}.`}
                            </Text>
                            <Blocks nodes={item} />
                        </View>
                    ))}
                </View>
            );
        case "paragraph":
            return (
                <Text>
                    <InlineNodes nodes={node.children} />
                </Text>
            );
        case "quote":
            return (
                <View className="my-0.5 border-l-2 border-border-strong pl-2.5">
                    <Blocks nodes={node.children} />
                </View>
            );
    }
}
