import { App } from "@kontor/mobile/src/App";
import { createNativePlatform } from "@kontor/mobile/src/platform/native-platform";
import { createFakePushGateway, TEST_PUSH } from "@kontor/testing/fake-push-gateway";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";
import { z } from "zod";

const manifestSchema = z.object({
    extra: z.object({ serverPort: z.string() }),
    hostUri: z.string(),
});

// The dev server runs on the host from which the phone loaded this bundle.
const { extra, hostUri } = manifestSchema.parse(Constants.expoConfig);
const serverUrl = `http://${new URL(`http://${hostUri}`).hostname}:${extra.serverPort}`;

const pushGateway = createFakePushGateway();
const platform = { ...createNativePlatform(), pushGateway };

void registerDevMenuItems([
    {
        callback: () => {
            pushGateway.emitPush(TEST_PUSH);
        },
        name: "Send a test push",
    },
]);
registerRootComponent(() => <App defaultServerUrl={serverUrl} platform={platform} />);
