import type { WorkBook } from "@e965/xlsx";

import type { FileSource } from "../file-source";

import { read } from "@e965/xlsx";
import Papa from "papaparse";

import { addMessageListener, sendMessage } from "../bridge";
import { decodeText } from "../decode-text";
import { readOfficeFile } from "../office-file";
import { createGrid, MAX_SHEET_ROW_COUNT } from "./grid";

// One further row reveals that a sheet is truncated.
const PARSING_OPTIONS = { dense: true, sheetRows: MAX_SHEET_ROW_COUNT + 1 };

export async function renderWorkbook(source: FileSource, container: HTMLElement): Promise<void> {
    // SheetJS alone would parse a damaged file as plain text.
    const { bytes } = await readOfficeFile(source);
    showWorkbook(
        read(bytes, { ...PARSING_OPTIONS, cellStyles: true, dateNF: "yyyy-mm-dd" }),
        container,
    );
}

export async function renderCsv(source: FileSource, container: HTMLElement): Promise<void> {
    const text = await decodeText(await source.readBytes());
    const options = { ...PARSING_OPTIONS, FS: detectDelimiter(text), raw: true };
    showWorkbook(read(text, { ...options, type: "string" }), container);
}

/** SheetJS takes the most frequent character, which splits decimal commas. Papa compares the rows. */
function detectDelimiter(text: string): string | undefined {
    const { errors, meta } = Papa.parse(text, { preview: 1, skipEmptyLines: true });
    return errors.some(({ type }) => type === "Delimiter") ? undefined : meta.delimiter;
}

function showWorkbook(workbook: WorkBook, container: HTMLElement): void {
    const names = workbook.SheetNames.filter(
        (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
    );

    function showSheet(selectedName = ""): void {
        const sheet = workbook.Sheets[selectedName];
        if (!sheet) throw new Error("The workbook has no sheet with selectedName");
        const { element, isTruncated } = createGrid(sheet);
        container.replaceChildren(element);
        scrollTo(0, 0);
        sendMessage({ type: "sheets", names, selectedName });
        sendMessage({ type: "truncation", isTruncated });
    }

    addMessageListener("selectSheet", ({ sheetName }) => showSheet(sheetName));
    showSheet(names[0]);
}
