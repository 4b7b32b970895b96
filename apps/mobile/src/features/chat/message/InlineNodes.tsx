import type { InlineNode } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { decodeMentions } from "@kontor/client/chat";
import { useSession } from "@kontor/client/session";

import { Span, useConfirmLink, useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { useMemberNames } from "../use-member-names";

const styleClassNames = { emphasis: "italic", strikethrough: "line-through", strong: "font-bold" };

/** Must be a child of `Text`. */
export function InlineNodes({ nodes }: { nodes: InlineNode[] }): ReactNode {
    return nodes.map((node, index) => {
        switch (node.type) {
            case "code":
                return (
                    <Span className="bg-border font-mono text-[13px]" key={index}>
                        <CodeText text={node.text} />
                    </Span>
                );
            case "emphasis":
            case "strikethrough":
            case "strong":
                return (
                    <Span className={styleClassNames[node.type]} key={index}>
                        <InlineNodes nodes={node.children} />
                    </Span>
                );
            case "link":
                return <Link key={index} nodes={node.children} url={node.url} />;
            case "mention":
                return <Mention key={index} userId={node.userId} />;
            case "text":
                return node.text;
        }
    });
}

/** The composer encodes a mention inside code too, where it is shown as typed. */
export function CodeText({ text }: { text: string }): ReactNode {
    return decodeMentions(text, useMemberNames());
}

function Mention({ userId }: { userId: string }): ReactNode {
    const isSelf = useSession().userId === userId;
    const getName = useMemberNames();
    return (
        <Span
            className={isSelf ? "bg-accent-tint font-semibold" : "font-semibold"}
            tone={isSelf ? "accent" : "link"}
        >
            @{getName(userId)}
        </Span>
    );
}

/** A link whose label differs from its address shows the address before it opens. */
function Link({ nodes, url }: { nodes: InlineNode[]; url: string }): ReactNode {
    const { links } = usePlatform();
    const confirmLink = useConfirmLink();
    const { showError } = useToast();
    const isLabelUrl = nodes.every((node) => node.type === "text" && node.text === url);

    const openLink = isLabelUrl ? () => links.openUrl(url) : () => confirmLink(url);

    return (
        <Span
            className="underline"
            onPress={() => void openLink().catch(showError)}
            role="link"
            tone="link"
        >
            <InlineNodes nodes={nodes} />
        </Span>
    );
}
