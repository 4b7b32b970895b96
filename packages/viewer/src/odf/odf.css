.odf {
    box-sizing: border-box;
    background: #fff;
    color: #18181b;
    font-size: 0.9375rem;
    line-height: 1.5;
    overflow-wrap: break-word;

    & :is(h1, h2, h3, h4, h5, h6) {
        margin: 1.2em 0 0.4em;
        font-size: 1em;
        line-height: 1.25;
    }
    & h1 {
        font-size: 1.5em;
    }
    & h2 {
        font-size: 1.2em;
    }
    & p {
        margin: 0 0 0.6em;
    }
    & > :first-child {
        margin-top: 0;
    }
    & a {
        color: #1d4ed8;
    }
    & img {
        max-width: 100%;
        vertical-align: middle;
    }
    & ol {
        margin: 0 0 0.4em;
        padding-left: 1.5em;
    }
    & ol[style*="none"] {
        padding-left: 0;
    }
    & ol:not([style*="none"]) > li > p {
        margin-bottom: 0.2em;
    }

    /* OpenDocument indents a list by wrapping it in items without text. */
    & li:has(> ol:first-child) {
        display: block;
    }

    & :is(sup, [style*="vertical-align"]) {
        font-size: 0.7rem;
        line-height: 0;
    }
    & [style*="vertical-align"] sup {
        vertical-align: baseline;
    }
    & .table-scroller {
        margin: 0.8em 0;
        overflow-x: auto;
    }
    & table {
        min-width: 100%;
        border-collapse: collapse;
        font-size: 0.87em;
    }
    & td {
        padding: 5px 8px;
        border: 1px solid #d4d4d8;
        vertical-align: top;
    }
    & td p {
        margin: 0;
    }
    & aside {
        display: flex;
        gap: 8px;
        font-size: 0.87em;
    }
    & aside:first-of-type {
        margin-top: 24px;
        padding-top: 12px;
        border-top: 1px solid #d4d4d8;
    }
}

.odf-text {
    min-height: 100vh;
    padding: 24px max(20px, 50% - 22rem) calc(24px + var(--bottom-inset));
}

.odf-slide {
    min-height: 53vw;
    padding: 20px;

    & img {
        margin-block: 0.5em;
    }
    & h2 * {
        font-weight: inherit !important;
    }
}
