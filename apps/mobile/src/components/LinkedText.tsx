import type { ReactNode } from "react";

import { splitLinks } from "@kontor/client/text";

import { usePlatform } from "../platform";
import { useToast } from "./overlays/ToastProvider";
import { Span, Text } from "./Text";

/** Selectable plain text whose web and e-mail addresses open on a press. */
export function LinkedText({ className, text }: { className?: string; text: string }): ReactNode {
    const { links } = usePlatform();
    const { showError } = useToast();
    return (
        <Text className={className} selectable>
            {splitLinks(text).map(({ text: segmentText, url }, index) =>
                url === undefined ? (
                    segmentText
                ) : (
                    <Span
                        className="underline"
                        key={index}
                        onPress={() => void links.openUrl(url).catch(showError)}
                        role="link"
                        tone="link"
                    >
                        {segmentText}
                    </Span>
                ),
            )}
        </Text>
    );
}
