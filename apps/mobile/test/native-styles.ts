// NativeWind is inactive under Jest by default. This module runs it as a phone build does.
import type { TestInstance } from "test-renderer";

import { execFileSync } from "node:child_process";
import path from "node:path";

import { screen } from "@testing-library/react-native";
import { Platform, processColor, StyleSheet } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { getWarnings, injectData, setupAllComponents } from "react-native-css-interop/test";

const APP_DIRECTORY = path.join(__dirname, "..");

type StyleData = ReturnType<typeof cssToReactNativeRuntime>;

/** Compiles global.css for the preset's platform, as create-metro-config.js does. */
export function compileNativeStyles(): StyleData {
    const css = execFileSync(
        process.execPath,
        [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"],
        { cwd: APP_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: "pipe" },
    );
    return cssToReactNativeRuntime(css, { ignorePropertyWarningRegex: ["^--tw-"], inlineRem: 16 });
}

/** Applies `styleData` in each test of the file. */
export function installNativeStyles(styleData: StyleData): void {
    setupAllComponents();
    beforeEach(() => injectData(styleData));
}

/** Describes each style that the test has rendered and that has no effect on a phone. */
export function listStyleFaults(): string[] {
    const unknownClassNames = [...globalThis.__css_interop.styles]
        .filter(([className, rule]) => className !== "" && rule.get() === undefined)
        .map(([className]) => `Class ${className} has no native rule`);
    const unsupportedClassNames = [...getWarnings()].map(
        ([className, warnings]) => `Class ${className} has warnings ${JSON.stringify(warnings)}`,
    );
    const elements = screen.container.queryAll(() => true);
    return [
        ...new Set([
            ...unknownClassNames,
            ...unsupportedClassNames,
            ...elements.flatMap(listIgnoredClassNames),
            ...elements.flatMap(listInvalidColors),
        ]),
    ];
}

function listIgnoredClassNames({ props, type }: TestInstance): string[] {
    return Object.entries(props)
        .filter(([name, value]) => /className$/i.test(name) && value)
        .map(([name, value]) => `${type} ignores ${name} "${String(value)}"`);
}

function listInvalidColors({ props, type }: TestInstance): string[] {
    return Object.entries<string>(StyleSheet.flatten([props.style]))
        .filter(([name, value]) => /color$/i.test(name) && processColor(value) === undefined)
        .map(([name, value]) => `${type} has the invalid ${name} ${JSON.stringify(value)}`);
}
