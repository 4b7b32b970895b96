import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { z } from "zod";

import { App } from "./src/App";
import { createNativePlatform } from "./src/platform/native-platform";

const { defaultServerUrl } = z
    .object({ defaultServerUrl: z.string() })
    .parse(Constants.expoConfig?.extra);
const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { defaultServerUrl, platform }));
