import type { CellObject, Range, WorkSheet } from "@e965/xlsx";

import { utils } from "@e965/xlsx";

import { createElement, createWrappingText } from "../dom";

export const MAX_SHEET_ROW_COUNT = 10_000;
const MAX_SHEET_COLUMN_COUNT = 400;

// Empty cells fill the screen around a small sheet.
const MIN_ROW_COUNT = 40;
const MIN_COLUMN_COUNT = 6;
const BATCH_ROW_COUNT = 100;

type Row = (CellObject | undefined)[] | undefined;

/** A table of the sheet's visible values, which appends rows as its end nears the viewport. */
export function createGrid(sheet: WorkSheet): { element: HTMLElement; isTruncated: boolean } {
    const rows = (sheet["!data"] ?? []) as Row[];
    const usedColumnCount = rows.reduce((count, row) => Math.max(count, row?.length ?? 0), 0);
    const rowIndexes = listVisibleIndexes(
        Math.min(Math.max(rows.length, MIN_ROW_COUNT), MAX_SHEET_ROW_COUNT),
        sheet["!rows"],
    );
    const columnIndexes = listVisibleIndexes(
        Math.min(Math.max(usedColumnCount, MIN_COLUMN_COUNT), MAX_SHEET_COLUMN_COUNT),
        sheet["!cols"],
    );

    function createRow(rowIndex: number): HTMLElement {
        const merges = (sheet["!merges"] ?? []).filter((merge) => spansRow(merge, rowIndex));
        const cells = columnIndexes.flatMap((columnIndex) => {
            const merge = merges.find((candidate) => spansColumn(candidate, columnIndex));
            if (!merge) return createCell(rows[rowIndex]?.[columnIndex]);
            const mergedRows = rowIndexes.filter((index) => spansRow(merge, index));
            const mergedColumns = columnIndexes.filter((index) => spansColumn(merge, index));
            if (mergedRows[0] !== rowIndex || mergedColumns[0] !== columnIndex) return [];
            return createCell(
                rows[merge.s.r]?.[merge.s.c],
                mergedRows.length,
                mergedColumns.length,
            );
        });
        const header = createElement("th", { scope: "row" }, [utils.encode_row(rowIndex)]);
        return createElement("tr", {}, [header, ...cells]);
    }

    const headers = columnIndexes.map((index) =>
        createElement("th", { scope: "col" }, [utils.encode_col(index)]),
    );
    return {
        element: createElement("table", { className: "grid" }, [
            createElement("thead", {}, [
                createElement("tr", {}, [createElement("th"), ...headers]),
            ]),
            createLazyBody(rowIndexes, createRow),
        ]),
        isTruncated: rows.length > MAX_SHEET_ROW_COUNT || usedColumnCount > MAX_SHEET_COLUMN_COUNT,
    };
}

function createLazyBody(
    rowIndexes: readonly number[],
    createRow: (rowIndex: number) => HTMLElement,
): HTMLElement {
    const body = createElement("tbody");
    const observer = new IntersectionObserver(
        (entries) => {
            if (entries.some(({ isIntersecting }) => isIntersecting)) appendBatch();
        },
        { root: document, rootMargin: "100%" },
    );

    function appendBatch(): void {
        const startIndex = body.rows.length;
        const batch = rowIndexes.slice(startIndex, startIndex + BATCH_ROW_COUNT).map(createRow);
        const lastRow = batch.at(-1);
        body.append(...batch);
        observer.disconnect();
        if (lastRow) observer.observe(lastRow);
    }

    appendBatch();
    return body;
}

function createCell(cell: CellObject | undefined, rowSpan = 1, colSpan = 1): HTMLElement {
    const content = cell
        ? [createElement("div", {}, [createWrappingText(utils.format_cell(cell))])]
        : [];
    return createElement(
        "td",
        { className: cell?.t === "n" ? "number" : "", colSpan, rowSpan },
        content,
    );
}

function listVisibleIndexes(count: number, properties: { hidden?: boolean }[] = []): number[] {
    return [...Array(count).keys()].filter((index) => !properties[index]?.hidden);
}

function spansRow(range: Range, rowIndex: number): boolean {
    return range.s.r <= rowIndex && rowIndex <= range.e.r;
}

function spansColumn(range: Range, columnIndex: number): boolean {
    return range.s.c <= columnIndex && columnIndex <= range.e.c;
}
