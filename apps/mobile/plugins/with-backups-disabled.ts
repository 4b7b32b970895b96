import path from "node:path";

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    XML,
} from "expo/config-plugins";

const ANDROID_STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const IOS_LAUNCH_ANCHOR = "    let delegate = ReactNativeDelegate()";
const IOS_BACKUP_EXCLUSION = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    do {
      try documentDirectory.setResourceValues(backupExclusion)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
    }

`;

/** Since Android 12, `allowBackup: false` no longer prevents device-to-device transfer. */
const withAndroidExtractionRules: ConfigPlugin = (config) => {
    const configWithManifest = withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
        return mod;
    });
    return withDangerousMod(configWithManifest, [
        "android",
        async (mod) => {
            const exclude = ANDROID_STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
            await XML.writeXMLAsync({
                path: path.join(
                    mod.modRequest.platformProjectRoot,
                    "app/src/main/res/xml/data_extraction_rules.xml",
                ),
                xml: {
                    "data-extraction-rules": {
                        "cloud-backup": { exclude },
                        "device-transfer": { exclude },
                    },
                },
            });
            return mod;
        },
    ]);
};

/** iOS has no manifest switch: the app marks its document directory, which holds the database. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
    withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        if (!contents.includes(IOS_LAUNCH_ANCHOR)) {
            throw new Error(`AppDelegate.swift does not contain "${IOS_LAUNCH_ANCHOR.trim()}"`);
        }
        if (!contents.includes(IOS_BACKUP_EXCLUSION)) {
            mod.modResults.contents = contents.replace(
                IOS_LAUNCH_ANCHOR,
                IOS_BACKUP_EXCLUSION + IOS_LAUNCH_ANCHOR,
            );
        }
        return mod;
    });

const withBackupsDisabled: ConfigPlugin = (config) =>
    withIosBackupExclusion(withAndroidExtractionRules(config));

export default withBackupsDisabled;
