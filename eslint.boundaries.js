// The dependency rules of docs/explanation/architecture.md.
import { readdirSync } from "node:fs";
import path from "node:path";

import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";

import {
    GLOBALS_MISSING_ON_PHONES,
    PROPERTIES_MISSING_ON_PHONES,
    SYNTAX_MISSING_ON_PHONES,
} from "./eslint.phone-runtime.js";

export const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**/*.{ts,tsx}", "e2e/**/*.ts"];

const ROOT_DIRECTORY = import.meta.dirname;

const LAYER_ZONES = [
    {
        target: ["apps", "packages", "server/src"],
        from: ["dev", "server/dev"],
        message: "Product code must work without dev/. A dev entry point hands stand-ins in.",
    },
    { target: "packages", from: "apps", message: "Packages do not depend on the app." },
    { target: ["apps", "packages"], from: "server", message: "Use the generated API client." },
    {
        target: "server",
        from: ["apps", "dev", "node_modules", "packages"],
        message: "The server must install and build without the rest of the repository.",
    },
];

const NODE_IMPORTS = { regex: "^node:", message: "Phones do not run Node." };

const NATIVE_IMPORTS = {
    regex: "^@?(expo|nativewind|react-native)($|[-/])",
    message: "Declare an interface in src/platform, and implement it in the app.",
};

const DATA_ACCESS_IMPORTS = {
    regex: String.raw`^(axios|kysely|socket\.io-client|ws)($|/)`,
    message: "Network and database access belong in @kontor/client.",
};

const QUERY_BUILDER_METHODS = ["deleteFrom", "insertInto", "selectFrom", "updateTable"].map(
    (property) => ({ property, message: "SQL belongs in @kontor/client." }),
);

const NETWORK_GLOBALS = ["fetch", "WebSocket", "XMLHttpRequest"].map((name) => ({
    name,
    message: "@kontor/client makes all network requests.",
}));

const COLOR_PATTERN = String.raw`/(^|\[)#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})($|\])|\b(rgb|hsl)a?\(/i`;
const COLOR_LITERAL = {
    selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
    message: "Use a colour token from src/theme.",
};

/** Lets other code import a subdirectory of `modulesDirectory` only through its index.ts. */
function createIndexOnlyZones(modulesDirectory) {
    const modulePaths = listDirectory(path.join(ROOT_DIRECTORY, modulesDirectory));
    const outsidePaths = listDirectory(path.join(ROOT_DIRECTORY, modulesDirectory, "..")).filter(
        (entryPath) => path.basename(entryPath) !== path.basename(modulesDirectory),
    );
    const indexPaths = modulePaths.map((modulePath) => path.join(modulePath, "index.ts"));
    const zone = { from: modulesDirectory, message: "Import it through its directory's index.ts." };
    return [
        { ...zone, target: outsidePaths, except: ["index.ts", ...indexPaths] },
        ...modulePaths.map((target) => ({ ...zone, target, except: [target, ...indexPaths] })),
    ];
}

function listDirectory(directory) {
    return readdirSync(directory).map((name) => path.join(directory, name));
}

const zones = [
    ...LAYER_ZONES,
    ...createIndexOnlyZones("apps/mobile/src/features"),
    ...createIndexOnlyZones("server/src/modules"),
];

export const boundaryConfigs = [
    {
        files: ["{apps/*,packages/*,server}/src/**/*.{ts,tsx}", "apps/mobile/index.ts"],
        ignores: TEST_FILES,
        plugins: { "import-x": importX },
        settings: {
            "import-x/extensions": [".ts", ".tsx"],
            "import-x/resolver-next": [createTypeScriptImportResolver()],
        },
        rules: {
            "import-x/no-cycle": ["error", { ignoreExternal: true }],
            "import-x/no-extraneous-dependencies": ["error", { devDependencies: false }],
            "import-x/no-restricted-paths": ["error", { basePath: ROOT_DIRECTORY, zones }],
        },
    },
    {
        files: ["packages/client/src/**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-globals": ["error", ...GLOBALS_MISSING_ON_PHONES],
            "no-restricted-imports": ["error", { patterns: [NATIVE_IMPORTS, NODE_IMPORTS] }],
            "no-restricted-properties": ["error", ...PROPERTIES_MISSING_ON_PHONES],
            "no-restricted-syntax": ["error", ...SYNTAX_MISSING_ON_PHONES],
        },
    },
    {
        files: ["apps/mobile/src/**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-globals": ["error", ...GLOBALS_MISSING_ON_PHONES, ...NETWORK_GLOBALS],
            "no-restricted-imports": ["error", { patterns: [DATA_ACCESS_IMPORTS, NODE_IMPORTS] }],
            "no-restricted-properties": [
                "error",
                ...PROPERTIES_MISSING_ON_PHONES,
                ...QUERY_BUILDER_METHODS,
            ],
        },
    },
    {
        files: ["apps/mobile/src/**/*.{ts,tsx}"],
        ignores: [...TEST_FILES, "apps/mobile/src/theme/**"],
        rules: { "no-restricted-syntax": ["error", COLOR_LITERAL, ...SYNTAX_MISSING_ON_PHONES] },
    },
];
