import type { Token } from "markdown-it";

import MarkdownIt from "markdown-it";

import { MENTION_PATTERN } from "./mentions";

export type InlineNode =
    | { type: "code" | "text"; text: string }
    | { type: "emphasis" | "strikethrough" | "strong"; children: InlineNode[] }
    | { type: "link"; url: string; children: InlineNode[] }
    | { type: "mention"; userId: string };

export type BlockNode =
    | { type: "paragraph"; children: InlineNode[] }
    | { type: "codeBlock"; text: string }
    | { type: "quote"; children: BlockNode[] }
    /** `start` is null for a bullet list. */
    | { type: "list"; start: number | null; items: BlockNode[][] };

interface TokenTree {
    token: Token;
    children: TokenTree[];
}

/** Deeper emphasis is dropped and its text kept, so that no body can overflow the call stack. */
const MAX_NESTING_DEPTH = 24;
const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

// Every other construct stays text: HTML, entities, images, headings and backslashes.
const markdown = new MarkdownIt("zero", { linkify: true }).enable([
    "autolink",
    "backticks",
    "blockquote",
    "emphasis",
    "fence",
    "link",
    "linkify",
    "list",
    "strikethrough",
]);
markdown.validateLink = (url) => SAFE_URL_PATTERN.test(url);

export function parseMessageBody(body: string): BlockNode[] {
    const tokens = markdown.parse(body, {});
    // A marker without content, as in "+" or "12.", is not meant as Markdown. markdown-it also
    // leaves a block empty when it exceeds the nesting limit.
    const hasEmptyBlock = tokens.some(
        (token, index) => token.nesting === 1 && tokens[index + 1]?.nesting === -1,
    );
    if (hasEmptyBlock) return [{ type: "paragraph", children: splitMentions(body) }];
    return nestTokens(tokens).map(createBlockNode);
}

/** markdown-it returns a flat list in which `nesting` is 1 for an opening and -1 for a closing. */
function nestTokens(tokens: Token[]): TokenTree[] {
    const roots: TokenTree[] = [];
    const openTrees: TokenTree[] = [];
    for (const token of tokens) {
        if (token.nesting === -1) {
            openTrees.pop();
            continue;
        }
        const tree = { token, children: nestTokens(token.children ?? []) };
        const depth = Math.min(openTrees.length, MAX_NESTING_DEPTH);
        if (token.nesting === 0 || depth < MAX_NESTING_DEPTH) {
            (openTrees[depth - 1]?.children ?? roots).push(tree);
        }
        if (token.nesting === 1) openTrees.push(tree);
    }
    return roots;
}

function createBlockNode({ children, token }: TokenTree): BlockNode {
    switch (token.tag) {
        case "code":
            return { type: "codeBlock", text: token.content.trimEnd() };
        case "blockquote":
            return { type: "quote", children: children.map(createBlockNode) };
        case "ol":
        case "ul":
            return {
                type: "list",
                start: token.tag === "ol" ? Number(token.attrGet("start") ?? 1) : null,
                items: children.map((item) => item.children.map(createBlockNode)),
            };
        default:
            return { type: "paragraph", children: children.flatMap(createInlineNodes) };
    }
}

function createInlineNodes(tree: TokenTree): InlineNode[] {
    const { token } = tree;
    const children = tree.children.flatMap(createInlineNodes);
    switch (token.type) {
        case "inline":
            return children;
        case "code_inline":
            return [{ type: "code", text: token.content }];
        case "em_open":
            return [{ type: "emphasis", children }];
        case "strong_open":
            return [{ type: "strong", children }];
        case "s_open":
            return [{ type: "strikethrough", children }];
        case "link_open": {
            const url = String(token.attrGet("href"));
            return url === "" ? children : [{ type: "link", url, children }];
        }
        default:
            return splitMentions(token.content);
    }
}

/** `split` puts the captured user ids at the odd indexes. */
function splitMentions(text: string): InlineNode[] {
    return text.split(MENTION_PATTERN).flatMap((part, index): InlineNode[] => {
        if (index % 2 === 1) return [{ type: "mention", userId: part }];
        return part === "" ? [] : [{ type: "text", text: part }];
    });
}
