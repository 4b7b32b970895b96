// Writes dist/viewer.html, which contains its script, its styles and the resources of PDF.js.
import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { buildSync } from "esbuild";

const pdfDirectory = path.dirname(fileURLToPath(import.meta.resolve("pdfjs-dist/package.json")));

// System fonts replace the other standard fonts.
const pdfResourcePaths = [
    "standard_fonts/FoxitDingbats.pfb",
    "standard_fonts/FoxitSymbol.pfb",
    "wasm/jbig2.wasm",
    "wasm/openjpeg.wasm",
    ...readdirSync(path.join(pdfDirectory, "cmaps")).map((name) => `cmaps/${name}`),
];

function bundleEntry(entryPoint: string, define: Record<string, string> = {}): string {
    const { outputFiles } = buildSync({
        bundle: true,
        define,
        entryPoints: [entryPoint],
        format: "iife",
        logLevel: "error",
        minify: true,
        target: ["chrome111", "safari16.4"],
        write: false,
    });
    return outputFiles.map(({ text }) => text).join("");
}

function createDataBlock(resourcePath: string): string {
    const base64 = readFileSync(path.join(pdfDirectory, resourcePath), "base64");
    return `<script type="text/plain" id="${path.basename(resourcePath)}">${base64}</script>`;
}

const workerSource = bundleEntry("pdfjs-dist/legacy/build/pdf.worker.mjs");
// After "<!--", the HTML parser can skip the script's end tag.
const script = bundleEntry("src/main.ts", {
    PDF_WORKER_SOURCE: JSON.stringify(workerSource),
}).replaceAll("<!--", String.raw`\x3C!--`);

const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    "font-src blob: data:",
    "img-src blob: data:",
    "media-src blob:",
    "worker-src blob:",
    "base-uri 'none'",
    "form-action 'none'",
].join("; ");

mkdirSync("dist", { recursive: true });
writeFileSync(
    "dist/viewer.html",
    `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<style>${bundleEntry("src/main.css")}</style>
${pdfResourcePaths.map(createDataBlock).join("\n")}
</head>
<body><script>${script}</script></body>
</html>
`,
);
