import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";

async function pressButtons(...names: (RegExp | string)[]) {
    for (const name of names) {
        await pressButton(name);
    }
}

/** Opens More as the admin of an org with the deactivated member Peter Roth. */
async function openMore() {
    const org = await createTestOrg();
    const admin = await org.createMember({ role: "admin" });
    await org.createMember({ displayName: "Marek Kowalski" });
    const { api } = (await signInOtherDevice(admin)).session;
    await api.deactivateMember((await org.createMember({ displayName: "Peter Roth" })).id);
    await renderApp(admin);
    await pressControl("tab", /^More/);
    return api;
}

it("offers the archive when the export is ready", async () => {
    await openMore();

    await pressButtons(/Settings/, /Export your data/, "Create archive");

    expect(await screen.findByText(/^kontor-export-.*\.zip$/)).toBeOnTheScreen();
});

it("sets a retention period only after the confirmation", async () => {
    const api = await openMore();
    await pressButtons(/^\W*Admin/, /Retention/, /Messages/);
    await pressControl("radio", "10 years");
    await screen.findByText(/^Nothing is that old yet/);
    expect((await api.getRetentionPolicy()).data.messageDays).toBeNull();

    await pressButtons("Set period");

    expect(await screen.findByRole("button", { name: /Messages.*10 years/ })).toBeOnTheScreen();
});

it("erases a member and names their heir", async () => {
    await openMore();
    await pressButtons(/^\W*Admin/, /^\W*Members/, /Peter Roth/, "Erase member");

    await pressButtons(/Marek Kowalski/, "Erase");

    expect(await screen.findByText(/Marek Kowalski inherited/)).toBeOnTheScreen();
});
