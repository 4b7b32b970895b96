import type { ReactNode } from "react";

import type { Tone } from "../../theme";

import { View } from "react-native";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Card } from "./Card";

interface Fact {
    icon: IconName;
    text: string;
    title?: string;
    tone?: Tone;
}

/** A card of short statements that cannot be pressed. */
export function FactList({ facts }: { facts: Fact[] }): ReactNode {
    return (
        <Card className="gap-3 p-4">
            {facts.map(({ icon, text, title, tone = "muted" }) => (
                <View className="flex-row gap-3" key={text}>
                    <Icon name={icon} size={20} tone={tone} />
                    <View className="flex-1">
                        {title !== undefined && <Text variant="rowTitle">{title}</Text>}
                        <Text variant={title === undefined ? "body" : "caption"}>{text}</Text>
                    </View>
                </View>
            ))}
        </Card>
    );
}
