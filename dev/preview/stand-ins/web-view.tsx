import type { WebViewProps } from "@kontor/mobile/src/platform";

import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef } from "react";

// It precedes the document's Content Security Policy, which therefore does not apply to it.
const BRIDGE_PREAMBLE = `<!doctype html><script>
window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };
</script>`;

export function WebView({ html, label, onMessage, ref }: WebViewProps): ReactNode {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const sourceDocument = useMemo(() => BRIDGE_PREAMBLE + html, [html]);
    useImperativeHandle(
        ref,
        () => ({
            postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text, "*"),
        }),
        [],
    );
    useEffect(() => {
        function handleMessage({ data, source }: MessageEvent<string>): void {
            if (source === frameRef.current?.contentWindow) {
                onMessage(data);
            }
        }
        window.addEventListener("message", handleMessage);
        return () => window.removeEventListener("message", handleMessage);
    }, [onMessage]);
    return (
        <iframe
            className="absolute inset-0 h-full w-full border-0"
            ref={frameRef}
            sandbox="allow-scripts"
            srcDoc={sourceDocument}
            // A frame is opaque when its colour scheme differs from its document's.
            style={{ colorScheme: "normal" }}
            title={label}
        />
    );
}
