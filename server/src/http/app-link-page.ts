import type { Language } from "../api/schemas.ts";

import escapeHtml from "escape-html";

export type AppLinkText = Record<Language, string>;

interface PageOptions {
    /** The page's script appends the URL fragment. */
    appUrl: string;
    downloadUrl: string | undefined;
    language: Language;
    nonce: string;
    title: AppLinkText;
}

const BUTTON_LABEL: AppLinkText = {
    en: "Open in Kontor",
    de: "In Kontor öffnen",
    fr: "Ouvrir dans Kontor",
};

const DOWNLOAD_LABEL: AppLinkText = {
    en: "Get the app",
    de: "App herunterladen",
    fr: "Télécharger l’application",
};

const INSTRUCTIONS: AppLinkText = {
    en: "Open this page on a phone that has the Kontor app. You can also copy this page’s address and paste it in the app.",
    de: "Öffnen Sie diese Seite auf einem Smartphone mit der Kontor-App. Sie können die Adresse dieser Seite auch kopieren und in der App einfügen.",
    fr: "Ouvrez cette page sur un téléphone équipé de l’application Kontor. Vous pouvez aussi copier l’adresse de cette page et la coller dans l’application.",
};

export function renderAppLinkPage({
    appUrl,
    downloadUrl,
    language,
    nonce,
    title,
}: PageOptions): string {
    const downloadLink =
        downloadUrl === undefined
            ? ""
            : `<a href="${escapeHtml(downloadUrl)}" rel="noreferrer">${DOWNLOAD_LABEL[language]}</a>`;
    return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Kontor</title>
<style nonce="${nonce}">
    body { display: grid; place-items: center; min-height: 100vh; margin: 0; color: #f5f5f5; font: 15px/1.4 system-ui, sans-serif;
        background: radial-gradient(circle at top right, #d91a2a38, transparent 320px) #09090b; }
    main { max-width: 360px; padding: 24px; }
    small { color: #ff6b6b; font-weight: 600; letter-spacing: 1.2px; }
    h1 { margin: 8px 0; font-size: 32px; line-height: 1.2; }
    p { margin: 0 0 32px; color: #a1a1aa; }
    a { display: block; padding: 14px; border-radius: 2px; background: #d91a2a; color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
    a + a { margin-top: 12px; border: 1px solid #3f3f46; background: none; }
</style>
<main>
    <small>KONTOR</small>
    <h1>${escapeHtml(title[language])}</h1>
    <p>${INSTRUCTIONS[language]}</p>
    <a href="${escapeHtml(appUrl)}">${BUTTON_LABEL[language]}</a>
    ${downloadLink}
</main>
<script nonce="${nonce}">document.querySelector("a").href += encodeURIComponent(location.hash.slice(1));</script>
</html>`;
}
