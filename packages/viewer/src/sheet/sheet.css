.grid {
    width: max-content;
    min-width: 100%;
    padding-bottom: var(--bottom-inset);
    border-spacing: 0;
    background: var(--background);
    color: var(--text);
    font-size: 0.8125rem;
    font-variant-numeric: tabular-nums;
    line-height: 1.35;

    & :is(td, th) {
        padding: 7px 10px;
        border: solid var(--border);
        border-width: 0 1px 1px 0;
    }

    & td {
        min-width: 3rem;
        vertical-align: top;
    }
    & td > div {
        max-width: 14rem;
        overflow-wrap: break-word;
        white-space: pre-wrap;
    }
    & .number > div {
        margin-left: auto;
        text-align: right;
    }

    & th {
        position: sticky;
        background: var(--surface);
        color: var(--text-muted);
        font-size: 0.75rem;
        font-weight: 600;
    }

    & thead th {
        top: 0;
        z-index: 1;
    }
    & th:first-child {
        left: 0;
        width: 1rem;
    }
    & thead th:first-child {
        z-index: 2;
    }
}
