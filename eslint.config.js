import js from "@eslint/js";
import perfectionist from "eslint-plugin-perfectionist";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores, includeIgnoreFile } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

import { boundaryConfigs, TEST_FILES } from "./eslint.boundaries.js";

const IMPORT_GROUPS = [
    "type-import",
    ["type-parent", "type-sibling", "type-index"],
    "value-builtin",
    "value-external",
    ["value-parent", "value-sibling", "value-index"],
    "unknown",
];

export default defineConfig(
    includeIgnoreFile(`${import.meta.dirname}/.gitignore`),
    globalIgnores(["**/generated/", "**/*.generated.ts"]),
    js.configs.recommended,
    {
        linterOptions: { reportUnusedDisableDirectives: "error" },
        plugins: { perfectionist },
        settings: { perfectionist: { type: "natural" } },
        rules: {
            eqeqeq: "error",
            "object-shorthand": "error",
            "perfectionist/sort-exports": "error",
            "perfectionist/sort-imports": ["error", { groups: IMPORT_GROUPS }],
            "perfectionist/sort-named-exports": "error",
            "perfectionist/sort-named-imports": "error",
        },
    },
    {
        files: ["**/*.{js,cjs,mjs}"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["**/*.{ts,tsx}"],
        extends: [tseslint.configs.strictTypeChecked],
        languageOptions: {
            parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
        },
        rules: {
            "@typescript-eslint/consistent-type-imports": [
                "error",
                { disallowTypeAnnotations: false },
            ],
            "@typescript-eslint/explicit-module-boundary-types": "error",
            "@typescript-eslint/no-confusing-void-expression": [
                "error",
                { ignoreArrowShorthand: true },
            ],
            // Features extend empty interfaces through module augmentation.
            "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "always" }],
            "@typescript-eslint/no-import-type-side-effects": "error",
            "@typescript-eslint/no-unused-vars": [
                "error",
                { argsIgnorePattern: "^_", ignoreRestSiblings: true },
            ],
            "@typescript-eslint/restrict-template-expressions": [
                "error",
                { allowAny: false, allowNullish: false, allowNumber: true },
            ],
            "@typescript-eslint/switch-exhaustiveness-check": [
                "error",
                { considerDefaultExhaustiveForUnions: true },
            ],
        },
    },
    {
        files: ["{apps,dev,packages}/**/*.{ts,tsx}"],
        plugins: { "react-hooks": reactHooks },
        // The plugin's other rules run React Compiler, which the app does not use.
        rules: { "react-hooks/exhaustive-deps": "error", "react-hooks/rules-of-hooks": "error" },
    },
    {
        files: TEST_FILES,
        // Response bodies, acknowledgements and asymmetric matchers have the type `any`.
        rules: {
            "@typescript-eslint/explicit-module-boundary-types": "off",
            "@typescript-eslint/no-unsafe-argument": "off",
            "@typescript-eslint/no-unsafe-assignment": "off",
            "@typescript-eslint/no-unsafe-call": "off",
            "@typescript-eslint/no-unsafe-member-access": "off",
            "@typescript-eslint/no-unsafe-return": "off",
            // `expect(module.method)` reads a mock without calling it.
            "@typescript-eslint/unbound-method": "off",
            // A Playwright fixture without dependencies must destructure its first parameter.
            "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
        },
    },
    boundaryConfigs,
);
