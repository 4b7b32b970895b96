// Must load first: socket.io-client captures the global `WebSocket` on import.
import "./stand-ins/install-airplane-mode";
import "@expo/metro-runtime";

import "./preview.css";

import { App } from "@kontor/mobile/src/App";
import { registerRootComponent } from "expo";

import { Panel } from "./panel/Panel";
import { createPreviewPlatform } from "./preview-platform";
import { PreviewLayout } from "./PreviewLayout";
import { resolveServerUrl } from "./server-url";
import { forwardAuthCallback } from "./stand-ins/auth-session";

if (!forwardAuthCallback()) {
    const serverUrl = resolveServerUrl();
    const platform = createPreviewPlatform(serverUrl);

    registerRootComponent(() => (
        <PreviewLayout panel={<Panel platform={platform} serverUrl={serverUrl} />}>
            <App defaultServerUrl={serverUrl} platform={platform} />
        </PreviewLayout>
    ));
}
