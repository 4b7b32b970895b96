import type { AppMessage, DocumentFormat } from "@kontor/viewer/protocol";

import type { WebViewHandle } from "../../../platform";
import type { PreviewProps } from "../preview-props";

import { useSession } from "@kontor/client/session";
import { pageMessageSchema } from "@kontor/viewer/protocol";
import { fromByteArray } from "base64-js";
import { type RefObject, useCallback, useEffect, useReducer, useRef, useState } from "react";

import { useConfirmLink, useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { applyPageMessage, type DocumentState, INITIAL_DOCUMENT_STATE } from "./document-state";

/** The most of a file that the app holds at a time. */
const MAX_CHUNK_BYTES = 256 * 1024;

export interface ViewerPageOptions extends Omit<PreviewProps, "uri"> {
    format: DocumentFormat;
}

interface ViewerPage {
    handleMessage: (text: string) => void;
    html: null | string;
    sendMessage: (message: AppMessage) => void;
    state: DocumentState;
    webViewRef: RefObject<null | WebViewHandle>;
}

/** The app's side of the protocol of `@kontor/viewer`. The page can read `file` and nothing else. */
export function useViewerPage({ file, format, onFailure }: ViewerPageOptions): ViewerPage {
    const { logger, readTextAsset } = usePlatform();
    const { files } = useSession().services;
    const confirmLink = useConfirmLink();
    const { showError } = useToast();
    const webViewRef = useRef<WebViewHandle>(null);
    const [html, setHtml] = useState<null | string>(null);
    const [state, dispatchMessage] = useReducer(applyPageMessage, INITIAL_DOCUMENT_STATE);

    const sendMessage = useCallback((message: AppMessage) => {
        webViewRef.current?.postMessage(JSON.stringify(message));
    }, []);
    const handleReadError = useCallback(
        (error: unknown) => {
            logger.warn("The viewer failed to read a local file", error);
            onFailure("unreadable");
        },
        [logger, onFailure],
    );

    useEffect(() => {
        readTextAsset("viewer-page").then(setHtml, handleReadError);
    }, [handleReadError, readTextAsset]);

    async function sendChunk(offset: number, length: number): Promise<void> {
        const bytes = await files.readFile(file, offset, Math.min(length, MAX_CHUNK_BYTES));
        sendMessage({ type: "chunk", base64: fromByteArray(bytes) });
    }

    function handleMessage(text: string): void {
        const { data: message } = pageMessageSchema.safeParse(JSON.parse(text));
        // Ordinary documents cause invalid messages too, for example with a file: link.
        if (!message) {
            return;
        }
        switch (message.type) {
            case "encrypted":
                onFailure("encrypted");
                break;
            case "failed":
                onFailure("damaged");
                break;
            case "link":
                confirmLink(message.url).catch(showError);
                break;
            case "read":
                sendChunk(message.offset, message.length).catch(handleReadError);
                break;
            case "ready":
                dispatchMessage(message);
                sendMessage({ type: "open", format, sizeBytes: file.sizeBytes });
                break;
            default:
                dispatchMessage(message);
        }
    }

    return { handleMessage, html, sendMessage, state, webViewRef };
}
