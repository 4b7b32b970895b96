/* The app's `theme` message sets the custom properties. */
@import "./odf/odf.css";
@import "./pdf/pdf.css";
@import "./sheet/sheet.css";

html {
    font-family: system-ui, sans-serif;
    font-size: calc(16px * var(--font-scale, 1));
    text-size-adjust: none;
}

body {
    margin: 0;
    font-size: 16px;
}

main {
    transform-origin: 0 0;
}

/* The bottom padding clears the app's page indicator. */
.page-list {
    padding: 12px 12px calc(60px + var(--bottom-inset));
}

.page {
    margin-bottom: 12px;
    scroll-margin-top: 12px;
    background: #fff;
    box-shadow: 0 1px 3px rgb(0 0 0 / 20%);
}

.fixed-layout {
    position: relative;
    overflow: clip;
}

.scaled-layer {
    position: absolute;
    transform-origin: 0 0;
}

/* A4 with Word's default margins, for a document that declares no page size. */
section.docx {
    width: 210mm;
    min-height: 297mm;
    padding: 25mm;
}

/* PowerPoint lets a table grow beyond its frame, whereas the renderer clips it. */
.slide div:has(> table) {
    overflow: visible !important;
}

.plain-text {
    box-sizing: border-box;
    min-height: 100vh;
    margin: 0;
    padding: 16px 16px calc(16px + var(--bottom-inset));
    background: var(--background);
    color: var(--text);
    font:
        0.8125rem / 1.55 ui-monospace,
        monospace;
    overflow-wrap: anywhere;
    tab-size: 4;
    white-space: pre-wrap;
}
