import type { FileSource } from "./file-source";

import { sendMessage } from "./bridge";
import { decodeText } from "./decode-text";
import { createElement } from "./dom";

const MAX_TEXT_BYTES = 1_000_000;

export async function renderText(source: FileSource, container: HTMLElement): Promise<void> {
    const text = await decodeText(await source.readBytes(0, MAX_TEXT_BYTES));
    container.append(createElement("pre", { className: "plain-text" }, [text]));
    sendMessage({ type: "truncation", isTruncated: source.sizeBytes > MAX_TEXT_BYTES });
}
