import type { WebViewProps as NativeWebViewProps } from "react-native-webview";

import type { WebViewProps } from "./viewer-capabilities";

import { type ReactNode, useImperativeHandle, useMemo, useRef } from "react";
import { WebView as NativeWebView } from "react-native-webview";

const DOCUMENT_URL = "about:blank";

/** docs/explanation/viewer.md gives the reason for each value. */
const ISOLATION_PROPS = {
    allowFileAccess: false,
    allowsLinkPreview: false,
    dataDetectorTypes: ["none"],
    domStorageEnabled: false,
    incognito: true,
    // Without a handler, Android loads a new window in a hidden, unrestricted WebView.
    onOpenWindow: () => undefined,
    onShouldStartLoadWithRequest: ({ url }) => url === DOCUMENT_URL,
    // The library opens a URL outside this list in the system browser, without asking.
    originWhitelist: ["*"],
} satisfies NativeWebViewProps;

export function WebView({
    hasFixedTextSize = false,
    html,
    isScrollEnabled = true,
    label,
    onCrash,
    onMessage,
    ref,
}: WebViewProps): ReactNode {
    const nativeRef = useRef<NativeWebView>(null);
    const source = useMemo(() => ({ baseUrl: DOCUMENT_URL, html }), [html]);
    useImperativeHandle(
        ref,
        () => ({ postMessage: (text) => nativeRef.current?.postMessage(text) }),
        [],
    );
    return (
        <NativeWebView
            {...ISOLATION_PROPS}
            accessibilityLabel={label}
            onContentProcessDidTerminate={onCrash}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onRenderProcessGone={onCrash}
            ref={nativeRef}
            scrollEnabled={isScrollEnabled}
            source={source}
            style={{ backgroundColor: "transparent" }}
            textZoom={hasFixedTextSize ? 100 : undefined}
        />
    );
}
