import type { Screen, Step } from "../screen";

import { setPreviewSwitch, waitForText } from "../actions";
import { pickFile, uploadFile } from "../file-actions";
import { DISCARD_FORM } from "../form-steps";
import { refuseWrites, restoreServer, UNKNOWN_ID } from "../server-states";

const path = "/drive";
const OPEN_MENU: Step = ["button", "drive:actions.open"];
const OPEN_TRASH: Step = ["radio", "drive:view.trash"];
const OPEN_SHARES: Step[] = [OPEN_MENU, ["button", "drive:share.title"]];
const OPEN_NEW_FOLDER: Step[] = [
    ["button", "common:add"],
    ["button", "drive:newFolder"],
];
const CANCEL_UPLOAD: Step = ["button", "drive:upload.cancel"];
const START_SELECTION: Step = ["button", "common:selection.start"];
const SELECT_ITEMS: Step[] = [OPEN_MENU, START_SELECTION, ["checkbox", "Escape routes.png"]];
const CLEAR_SELECTION: Step = ["radio", "drive:view.mine"];
const CLEAR_SEARCH: Step = ["button", "common:clear"];

const openFileMenu: Step = ({ page }) =>
    page.getByRole("button", { name: /\sEscape routes\.png$/ }).click();

export const driveScreens: Screen[] = [
    {
        name: "drive-home",
        path,
        states: ["filled", "empty", "offline"],
        apiPath: /^\/drive\/items$/,
    },
    {
        name: "drive-folder",
        path,
        steps: [["button", "Ward 4"]],
        states: ["filled", "offline"],
        apiPath: /^\/drive\/items\?.*folderId=/,
    },
    ...["shared", "recent", "trash"].map((view): Screen => ({
        name: `drive-${view}`,
        path,
        steps: [["radio", `drive:view.${view}`]],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/drive\/views\//,
    })),
    {
        name: "drive-search",
        path,
        steps: [["searchbox", "drive:search", "handover"]],
        cleanupSteps: [CLEAR_SEARCH],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/search\/drive$/,
    },
    {
        name: "drive-search-short",
        path,
        steps: [["searchbox", "drive:search", "ha"]],
        cleanupSteps: [CLEAR_SEARCH],
    },
    {
        name: "drive-missing-folder",
        path: `${path}/folders/${UNKNOWN_ID}`,
        expectedFailure: /status of 404/,
    },
    { name: "drive-sort", path, steps: [["button", "drive:sort.title"]] },
    { name: "drive-add", path, steps: [["button", "common:add"]] },
    {
        name: "drive-upload-queued",
        path,
        cleanupSteps: [CANCEL_UPLOAD, setPreviewSwitch("Airplane mode", false)],
        steps: [setPreviewSwitch("Airplane mode", true), uploadFile("Minutes.txt", "Agreed")],
    },
    {
        name: "drive-upload-refused",
        path,
        cleanupSteps: [CANCEL_UPLOAD, restoreServer],
        expectedFailure: /status of 403/,
        steps: [
            refuseWrites(/^\/drive\/files$/, 403, "forbidden"),
            uploadFile("Minutes.txt", "Agreed"),
            waitForText("errors:forbidden"),
        ],
    },
    { name: "drive-new-folder", path, steps: OPEN_NEW_FOLDER, states: ["filled", "offline"] },
    {
        name: "drive-new-folder-invalid",
        path,
        cleanupSteps: DISCARD_FORM,
        expectedFailure: /status of 409/,
        steps: [
            ...OPEN_NEW_FOLDER,
            ["textbox", "drive:name", " ward 4"],
            ["button", "common:create"],
            waitForText("errors:name_taken"),
        ],
    },
    { name: "drive-folder-actions", path, steps: [OPEN_MENU] },
    { name: "drive-file-actions", path, steps: [openFileMenu] },
    {
        name: "drive-selection",
        path,
        steps: SELECT_ITEMS,
        cleanupSteps: [CLEAR_SELECTION],
    },
    {
        name: "drive-selection-move",
        path,
        steps: [...SELECT_ITEMS, ["button", "drive:actions.move$"]],
        cleanupSteps: [CLEAR_SELECTION],
    },
    {
        name: "drive-selection-trash",
        path,
        steps: [OPEN_TRASH, OPEN_MENU, START_SELECTION, ["button", "common:selection.all"]],
        cleanupSteps: [CLEAR_SELECTION],
    },
    {
        name: "drive-rename",
        path,
        steps: [openFileMenu, ["button", "drive:actions.rename"]],
        states: ["filled", "offline"],
    },
    {
        name: "drive-move",
        path,
        steps: [openFileMenu, ["button", "drive:actions.move"], ["button", "Ward 4"]],
        apiPath: /^\/drive\/items\?.*folderId=/,
    },
    { name: "drive-replace", path, steps: [openFileMenu, ["button", "drive:actions.replace"]] },
    {
        name: "drive-replace-confirm",
        path,
        steps: [
            openFileMenu,
            ["button", "drive:actions.replace"],
            pickFile("Escape routes 2.png", "New", "files:source.document"),
            waitForText("drive:replace.title"),
        ],
    },
    { name: "drive-trash-actions", path, steps: [OPEN_TRASH, OPEN_MENU] },
    {
        name: "drive-delete",
        path,
        steps: [OPEN_TRASH, OPEN_MENU, ["button", "drive:actions.delete"]],
    },
    { name: "drive-empty-trash", path, steps: [OPEN_TRASH, ["button", "drive:trash.empty"]] },
    {
        name: "drive-share",
        path,
        steps: OPEN_SHARES,
        emptySteps: [openFileMenu, ["button", "drive:share.title"]],
        states: ["filled", "offline"],
        apiPath: /\/shares$/,
    },
    { name: "drive-share-access", path, steps: [...OPEN_SHARES, ["button", "Marek Kowalski"]] },
    {
        name: "drive-share-leave",
        path,
        steps: [
            ["radio", "drive:view.shared"],
            OPEN_MENU,
            ["button", "drive:share.people"],
            ["button", "Anna Lindqvist"],
            ["button", "drive:share.revoke"],
        ],
    },
    {
        name: "drive-add-people",
        path,
        steps: [...OPEN_SHARES, ["button", "drive:share.add"]],
        states: ["filled", "offline"],
    },
    {
        name: "drive-picker",
        path: "/new-mail",
        steps: [
            ["button", "files:attach"],
            ["button", "drive:picker.title"],
        ],
        states: ["filled", "empty"],
        apiPath: /^\/drive\/items$/,
    },
];
