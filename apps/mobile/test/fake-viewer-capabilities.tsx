import type { ViewerCapabilities, WebViewProps } from "../src/platform/viewer-capabilities";

import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

export function createFakeViewerCapabilities(): ViewerCapabilities {
    return {
        createAudioPlayer: jest.fn(() => ({
            pause: jest.fn(),
            play: jest.fn(() => Promise.resolve()),
            release: jest.fn(),
            seekTo: jest.fn(() => Promise.resolve()),
            setRate: jest.fn(),
        })),
        VideoPlayer: (props) => <View aria-label={props.label} {...props} />,
        WebView: FakeWebView,
    };
}

/** The host element has the view's props, and the mock function `postMessage`. */
function FakeWebView({ ref, ...props }: WebViewProps) {
    const [handle] = useState(() => ({ postMessage: jest.fn() }));
    useImperativeHandle(ref, () => handle);
    return <View aria-label={props.label} {...props} {...handle} />;
}
