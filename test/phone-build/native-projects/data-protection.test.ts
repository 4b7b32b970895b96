import { describe, expect, test } from "vitest";

import { readAndroidApplication, readPlist, readProjectFile } from "./read-project";

describe("the Android project", () => {
    test("allows no cleartext traffic", async () => {
        const application = await readAndroidApplication();

        expect(application.$["android:usesCleartextTraffic"]).toBe("false");
        // A network security configuration would override the attribute.
        expect(application.$).not.toHaveProperty("android:networkSecurityConfig");
    });

    test("disables backups", async () => {
        const application = await readAndroidApplication();

        expect(application.$["android:allowBackup"]).toBe("false");
    });

    test("excludes app data from device-to-device transfer", async () => {
        const application = await readAndroidApplication();
        const rules = await readProjectFile(
            "android/app/src/main/res/xml/data_extraction_rules.xml",
        );

        expect(application.$["android:dataExtractionRules"]).toBe("@xml/data_extraction_rules");
        expect(rules).toMatch(/<device-transfer>\s*<exclude domain="root" path="\."\/>/);
    });

    test("builds SQLite with SQLCipher", async () => {
        const properties = await readProjectFile("android/gradle.properties");

        expect(properties).toContain("expo.sqlite.useSQLCipher=true");
    });
});

describe("the iOS project", () => {
    test("allows no cleartext traffic", async () => {
        const { NSAppTransportSecurity } = await readPlist();

        expect(NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: false,
        });
    });

    test("excludes the document directory from backups", async () => {
        const appDelegate = await readProjectFile("ios/Kontor/AppDelegate.swift");

        expect(appDelegate).toContain("isExcludedFromBackup = true");
    });

    test("builds SQLite with SQLCipher", async () => {
        const properties = JSON.parse(await readProjectFile("ios/Podfile.properties.json"));

        expect(properties["expo.sqlite.useSQLCipher"]).toBe("true");
    });
});
