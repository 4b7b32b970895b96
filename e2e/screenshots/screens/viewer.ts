import type { Screen, Step } from "../screen";

import { readFile } from "node:fs/promises";

import { setPreviewSwitch, waitForText } from "../actions";
import { recordVideo, uploadFile } from "../file-actions";
import { UNPICTURED_EMAIL } from "../server-states";

const path = "/drive";
const OPEN_WARD: Step = ["button", "Ward 4"];
const OPEN_PROTOCOLS: Step = ["button", "Protocols"];

const waitForPdfPage: Step = ({ page }) =>
    page.locator("iframe").contentFrame().locator("canvas").first().waitFor();

function openUpload(...[name, content]: Parameters<typeof uploadFile>): Omit<Screen, "name"> {
    const openFile: Step = ({ page }) =>
        page
            .getByRole("button", { name: new RegExp(`^${name} \\d`) })
            .first()
            .click();
    return {
        path,
        email: UNPICTURED_EMAIL,
        steps: [uploadFile(name, content), openFile],
    };
}

export const viewerScreens: Screen[] = [
    {
        name: "viewer-image",
        path,
        steps: [["button", "Escape routes.png"]],
        states: ["filled", "offline"],
        apiPath: /^\/files\//,
    },
    {
        name: "viewer-pdf",
        path,
        steps: [OPEN_WARD, ["button", "Quality report 2026.pdf"], waitForPdfPage],
        states: ["filled", "offline"],
    },
    { name: "viewer-spreadsheet", path, steps: [OPEN_WARD, ["button", "Rota February.xlsx"]] },
    {
        name: "viewer-presentation",
        path,
        steps: [OPEN_WARD, ["button", "Budget review 2027.pptx"]],
    },
    {
        name: "viewer-document",
        path,
        steps: [OPEN_WARD, OPEN_PROTOCOLS, ["button", "Handover protocol.docx"]],
    },
    {
        name: "viewer-reading-view",
        path,
        steps: [OPEN_WARD, ["button", "Discharge checklist.odt"]],
    },
    {
        name: "viewer-unsupported",
        path,
        steps: [OPEN_WARD, ["button", "Floor plans.zip"], ["button", "Cancel"]],
    },
    {
        name: "viewer-audio",
        path: "/mail",
        steps: [
            ["button", "Dictation for"],
            ["button", "Dictation.wav"],
        ],
    },
    {
        name: "viewer-not-downloaded",
        path,
        cleanupSteps: [setPreviewSwitch("Airplane mode", false)],
        steps: [
            waitForText("Night shift handover.pdf"),
            setPreviewSwitch("Airplane mode", true),
            ["button", "Night shift handover.pdf"],
            waitForText("viewer:loadFailure.title"),
        ],
    },
    { name: "viewer-video", ...openUpload("Training.webm", recordVideo) },
    {
        name: "viewer-text",
        ...openUpload("Minutes.txt", "Nursing leads\n\nThe handover moves to 13:45."),
    },
    { name: "viewer-csv", ...openUpload("Beds.csv", "Ward,Beds,Free\n2,24,3\n4,30,1") },
    {
        name: "viewer-password",
        ...openUpload("Payslip.pdf", () => readFile("e2e/viewer/fixtures/password-ward4.pdf")),
    },
    { name: "viewer-damaged", ...openUpload("Scan.pdf", "Not a PDF") },
    { name: "viewer-undecodable", ...openUpload("Photo.png", "Not a PNG") },
    { name: "viewer-empty-file", ...openUpload("Notes.txt", "") },
];
