import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";
import JSZip from "jszip";

import { createOpenDocument, openDocument, readSeedFile } from "./page-host";

const PROTECTED_PDF = readFileSync("e2e/viewer/fixtures/password-ward4.pdf");

test.afterEach(async ({ page }) => {
    expect(await page.pageErrors()).toEqual([]);
});

test("paints only the PDF pages near the viewport", async ({ page }) => {
    await openDocument(page, "pdf", readSeedFile("quality-report.pdf"));
    const pages = page.locator(".page");
    await pages.first().locator("canvas").waitFor();

    await pages.last().scrollIntoViewIfNeeded();

    await expect(pages.last().locator("canvas")).toBeVisible();
    await expect(pages.first().locator("canvas")).toHaveCount(0);
});

test("repaints a zoomed PDF page at the higher resolution", async ({ page }) => {
    const { sendMessage } = await openDocument(page, "pdf", readSeedFile("handover.pdf"));
    const canvas = page.locator("#page-1 canvas");
    const initialWidth = Number(await canvas.getAttribute("width"));

    await sendMessage({ type: "zoom", scale: 2 });

    await expect
        .poll(async () => Number(await canvas.getAttribute("width")) / initialWidth)
        .toBeCloseTo(2, 1);
});

test("opens a protected PDF with the right password after a wrong one", async ({ page }) => {
    const { messages, sendMessage } = await openDocument(page, "pdf", PROTECTED_PDF);
    await expect.poll(() => messages).toContainEqual({ type: "passwordRequired", isRetry: false });
    await sendMessage({ type: "password", password: "ward5" });
    await expect.poll(() => messages).toContainEqual({ type: "passwordRequired", isRetry: true });

    await sendMessage({ type: "password", password: "ward4" });

    await expect(page.getByText("Salary table")).toBeVisible();
});

test("renders a docx", async ({ page }) => {
    await openDocument(page, "docx", readSeedFile("handover-protocol.docx"));

    await expect(page.locator("#page-1")).toContainText(/handover/i);
});

test("renders a pptx", async ({ page }) => {
    await openDocument(page, "pptx", readSeedFile("budget-review.pptx"));

    await expect(page.locator("#page-1")).toContainText("Budget review");
});

test("shows the selected sheet of a workbook", async ({ page }) => {
    const tables = ["January", "February"].map(
        (name) => `<table:table table:name="${name}"><table:table-row>
            <table:table-cell office:value-type="string"><text:p>${name} rota</text:p></table:table-cell>
        </table:table-row></table:table>`,
    );
    const workbook = await createOpenDocument(
        `<office:spreadsheet>${tables.join("")}</office:spreadsheet>`,
    );
    const { sendMessage } = await openDocument(page, "workbook", workbook);
    await page.getByText("January rota").waitFor();

    await sendMessage({ type: "selectSheet", sheetName: "February" });

    await expect(page.locator("td").first()).toHaveText("February rota");
});

test("reports that a sheet with more than 10,000 rows is truncated", async ({ page }) => {
    const { messages } = await openDocument(page, "csv", Buffer.from("a;b\n".repeat(10_001)));

    await expect.poll(() => messages).toContainEqual({ type: "truncation", isTruncated: true });
});

test("applies an inherited style in an odt", async ({ page }) => {
    const odt = await createOpenDocument(
        `<text:p text:style-name="Child">Allergies</text:p>`,
        `<style:style style:name="Parent"><style:text-properties fo:font-weight="bold"/></style:style>
        <style:style style:name="Child" style:parent-style-name="Parent"/>`,
    );

    await openDocument(page, "odt", odt);

    await expect(page.getByText("Allergies")).toHaveCSS("font-weight", "700");
});

test("joins the one-item lists of an odp that PowerPoint wrote", async ({ page }) => {
    const lists = ["One", "", "Two"].map(
        (text) =>
            `<text:list><text:list-item><text:p>${text}</text:p></text:list-item></text:list>`,
    );

    await openDocument(
        page,
        "odp",
        await createOpenDocument(`<draw:page>${lists.join("")}</draw:page>`),
    );

    await expect(page.getByRole("list")).toHaveText("OneTwo");
});

for (const format of ["csv", "text"] as const) {
    for (const encoding of ["utf8", "utf16le"] as const) {
        test(`decodes ${format} in ${encoding} with a byte order mark`, async ({ page }) => {
            await openDocument(page, format, Buffer.from("\ufeffMüller;Größe\r\n", encoding));

            await expect(page.getByText(/^Müller/)).toBeVisible();
        });
    }
}

for (const [description, bytes, expectedText] of [
    ["Windows-1252", Buffer.from("Müller zahlt 3 \x80", "latin1"), "Müller zahlt 3 €"],
    ["Windows-1252 with one symbol", Buffer.from("Temp 37°C", "latin1"), "Temp 37°C"],
    ["Windows-1250", Buffer.from("Jméno M\xecsto Ji\xf8í Plze\xf2 Tomá\x9a", "latin1"), "Plzeň"],
    ["UTF-8 with one late accent", Buffer.from(`${"in the end ".repeat(5000)}René`), "René"],
] as const) {
    test(`decodes text in ${description}`, async ({ page }) => {
        await openDocument(page, "text", bytes);

        await expect(page.locator("pre")).toContainText(expectedText);
    });
}

test("keeps the decimal commas of a csv file with semicolons", async ({ page }) => {
    await openDocument(page, "csv", Buffer.from("Name;Wert\nMeier, Anna;1,5\nRoy, Zoe;2,5\n"));

    await expect(page.getByRole("cell", { exact: true, name: "1,5" })).toBeVisible();
});

test("reports a docx with a password as encrypted", async ({ page }) => {
    const signature = Buffer.from("d0cf11e0a1b11ae1", "hex");
    const docx = Buffer.concat([signature, Buffer.from("EncryptedPackage", "utf16le")]);

    const { messages } = await openDocument(page, "docx", docx);

    await expect.poll(() => messages).toContainEqual({ type: "encrypted" });
});

test("reports an odt with a password as encrypted", async ({ page }) => {
    const odt = await new JSZip()
        .file("META-INF/manifest.xml", "<manifest:encryption-data/>")
        .generateAsync({ type: "nodebuffer" });

    const { messages } = await openDocument(page, "odt", odt);

    await expect.poll(() => messages).toContainEqual({ type: "encrypted" });
});

for (const format of ["pdf", "workbook"] as const) {
    test(`reports a damaged ${format}`, async ({ page }) => {
        const { messages } = await openDocument(page, format, Buffer.from("not a document"));

        await expect.poll(() => messages).toContainEqual({ type: "failed" });
    });
}
