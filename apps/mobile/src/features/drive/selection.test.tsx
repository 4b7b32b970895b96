import type { Api } from "@kontor/client/api";

import { randomUUID } from "node:crypto";

import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";

async function createFolder(
    api: Api,
    name: string,
    parentId: string | null = null,
): Promise<string> {
    const id = randomUUID();
    await api.createDriveFolder({ id, name, parentId });
    return id;
}

async function createFolders(api: Api): Promise<void> {
    for (const name of ["Archive", "Minutes", "Rotas"]) await createFolder(api, name);
}

/** Rotas is in Archive, and each was trashed separately. */
async function createTrashedFolders(api: Api): Promise<void> {
    const archiveId = await createFolder(api, "Archive");
    await api.trashDriveItem(await createFolder(api, "Rotas", archiveId));
    await api.trashDriveItem(archiveId);
}

async function renderDrive(createItems: (api: Api) => Promise<void>): Promise<Api> {
    const member = await (await createTestOrg()).createMember();
    const { api } = (await signInOtherDevice(member)).session;
    await createItems(api);
    await renderApp(member);
    await pressControl("tab", "Drive");
    return api;
}

async function selectItems(firstName: string, secondName: string): Promise<void> {
    await pressButton(`Options for ${firstName}`);
    await pressButton("Select");
    await pressControl("checkbox", new RegExp(secondName));
    await screen.findByText("2 selected");
}

async function listTopLevel(api: Api): Promise<[name: string, itemCount: number][]> {
    const { data } = await api.listDriveFolder({ direction: "asc", sort: "name" });
    return data.items.map(({ itemCount, name }) => [name, itemCount]);
}

it("moves the selected items into a folder", async () => {
    const api = await renderDrive(createFolders);
    await selectItems("Minutes", "Rotas");

    await pressButton("Move");
    await pressButton(/Archive/);
    await screen.findByText("No files");
    await screen.findByText("Archive");
    await pressButton("Move here");

    await screen.findByText("Moved to Archive");
    expect(await listTopLevel(api)).toEqual([["Archive", 2]]);
});

it("moves the selected items to the trash", async () => {
    const api = await renderDrive(createFolders);
    await selectItems("Minutes", "Rotas");

    await pressButton("Move to trash");

    await screen.findByText("2 items moved to trash");
    expect(await listTopLevel(api)).toEqual([["Archive", 0]]);
});

it("selects every item of the list", async () => {
    await renderDrive(createFolders);
    await selectItems("Minutes", "Rotas");

    await pressButton("Select all");

    expect(await screen.findByText("3 selected")).toBeOnTheScreen();
});

it("ends the selection when the view changes", async () => {
    await renderDrive(createFolders);
    await selectItems("Minutes", "Rotas");

    await pressControl("radio", "Shared");
    await screen.findByText("No files");
    await pressControl("radio", "My files");

    expect(await screen.findByLabelText("Options for Minutes")).toBeOnTheScreen();
});

it("restores a trashed item into its folder when both are selected", async () => {
    const api = await renderDrive(createTrashedFolders);
    await pressControl("radio", "Trash");
    await selectItems("Rotas", "Archive");

    await pressButton("Restore");

    await screen.findByText("2 items restored");
    expect(await listTopLevel(api)).toEqual([["Archive", 1]]);
});

it("deletes a trashed folder together with an item trashed from it", async () => {
    const api = await renderDrive(createTrashedFolders);
    await pressControl("radio", "Trash");
    await selectItems("Archive", "Rotas");

    await pressButton("Delete permanently");
    await screen.findByText("Delete 2 items permanently?");
    await pressButton("Delete permanently");

    await screen.findByText("No files");
    expect((await api.listDriveView("trash")).data.items).toEqual([]);
});
