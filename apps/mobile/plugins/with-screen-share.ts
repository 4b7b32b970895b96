// What getDisplayMedia needs beyond @config-plugins/react-native-webrtc.
import {
    AndroidConfig,
    type ConfigPlugin,
    withMainApplication,
    withPlugins,
} from "expo/config-plugins";

const APP_GROUPS_ENTITLEMENT = "com.apple.security.application-groups";
const ANDROID_LAUNCH_ANCHOR = "    super.onCreate()\n";
const ANDROID_SERVICE_OPTION =
    "    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true\n";

const withMediaProjectionService: ConfigPlugin = (config) =>
    withMainApplication(config, (applicationConfig) => {
        const { contents } = applicationConfig.modResults;
        if (!contents.includes(ANDROID_LAUNCH_ANCHOR)) {
            throw new Error(`MainApplication.kt does not contain ${ANDROID_LAUNCH_ANCHOR.trim()}`);
        }
        applicationConfig.modResults.contents = contents
            .replace(ANDROID_SERVICE_OPTION, "")
            .replace(ANDROID_LAUNCH_ANCHOR, ANDROID_LAUNCH_ANCHOR + ANDROID_SERVICE_OPTION);
        return applicationConfig;
    });

const withMediaProjectionPermission: ConfigPlugin = (config) =>
    AndroidConfig.Permissions.withPermissions(config, [
        "android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION",
    ]);

/** targets/broadcast reads both identifiers, so this must run before @bacons/apple-targets. */
const withBroadcastIdentifiers: ConfigPlugin = (config) => {
    const { bundleIdentifier = "", entitlements, infoPlist } = config.ios ?? {};
    const groupId = `group.${bundleIdentifier}`;
    config.ios = {
        ...config.ios,
        entitlements: { ...entitlements, [APP_GROUPS_ENTITLEMENT]: [groupId] },
        infoPlist: {
            ...infoPlist,
            RTCAppGroupIdentifier: groupId,
            RTCScreenSharingExtension: `${bundleIdentifier}.broadcast`,
        },
    };
    return config;
};

const withScreenShare: ConfigPlugin = (config) =>
    withPlugins(config, [
        withMediaProjectionService,
        withMediaProjectionPermission,
        withBroadcastIdentifiers,
    ]);

export default withScreenShare;
