import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_API_LEVEL = "28";

/** Up to Android 9, expo-image-picker opens the camera only with this permission. */
const withCameraStoragePermission: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const { manifest } = manifestConfig.modResults;
        const otherPermissions = (manifest["uses-permission"] ?? []).filter(
            (permission) => permission.$["android:name"] !== PERMISSION_NAME,
        );
        const attributes = {
            "android:maxSdkVersion": ANDROID_9_API_LEVEL,
            "android:name": PERMISSION_NAME,
            // The libraries' manifests request it up to Android 12.
            "tools:replace": "android:maxSdkVersion",
        };
        manifest["uses-permission"] = [...otherPermissions, { $: attributes }];
        return manifestConfig;
    });

export default withCameraStoragePermission;
