import type { BlockNode, InlineNode } from "./parse-message-body";

import { decodeMentions } from "./mentions";
import { parseMessageBody } from "./parse-message-body";

/** Returns `body` on one line, without Markdown and with the names of mentioned members. */
export function getPlainText(body: string, getName: (userId: string) => string): string {
    function getNodeText(node: BlockNode | InlineNode): string {
        switch (node.type) {
            case "code":
            case "codeBlock":
            case "text":
                return decodeMentions(node.text, getName);
            case "mention":
                return `@${getName(node.userId)}`;
            case "list":
                return node.items.flat().map(getNodeText).join(" ");
            case "quote":
                return node.children.map(getNodeText).join(" ");
            default:
                return node.children.map(getNodeText).join("");
        }
    }

    return parseMessageBody(body).map(getNodeText).join(" ").replace(/\s+/g, " ");
}
