import { createTestOrg } from "@kontor/testing/test-org";
import { waitUntil } from "@kontor/testing/wait-until";
import { expect, it } from "vitest";

import { signInDevice } from "../../test/clients";
import { listMembersQueryLimitMax } from "../schemas";

async function signInAdmin() {
    const org = await createTestOrg();
    const colleague = await org.createMember({ displayName: "Marek Kowalski" });
    const device = await signInDevice(await org.createMember({ role: "admin" }));
    const directory = device.session.services.members;
    await waitUntil(() => directory.getMember(colleague.id) !== undefined);
    return { colleague, device, directory, org };
}

it("knows every name after a restart without a network", async () => {
    const { colleague, device } = await signInAdmin();

    device.setOnline(false);
    await device.restart();

    expect(device.session.services.members.getMember(colleague.id)?.displayName).toBe(
        "Marek Kowalski",
    );
});

it("replaces only the member who changed", async () => {
    const { colleague, device, directory } = await signInAdmin();
    const admin = directory.getMember(device.session.userId);

    await device.session.api.deactivateMember(colleague.id);
    await waitUntil(() => directory.getMember(colleague.id)?.status === "deactivated");

    expect(directory.getMember(device.session.userId)).toBe(admin);
});

it("fetches a change that happened while it was offline", async () => {
    const { colleague, device, directory } = await signInAdmin();
    const colleagueDevice = await signInDevice(colleague);
    device.setOnline(false);
    await colleagueDevice.session.api.updateProfile({ displayName: "Marek Nowak" });

    device.setOnline(true);
    await waitUntil(() => directory.getMember(colleague.id)?.displayName !== colleague.displayName);

    expect(directory.getMember(colleague.id)?.displayName).toBe("Marek Nowak");
});

it("fetches more changes than fit in one page", async () => {
    const { device, directory, org } = await signInAdmin();
    const emails = Array.from(
        { length: listMembersQueryLimitMax + 1 },
        (_, index) => `new-${index}@${org.domain}`,
    );
    await device.session.api.inviteMembers({ emails, role: "member" });

    await directory.syncMembers();

    expect(directory.store.getState().membersById.size).toBe(emails.length + 2);
});

it("reports a failed synchronisation in its state", async () => {
    const { device, directory } = await signInAdmin();
    device.setOnline(false);

    await directory.syncMembers();

    expect(directory.store.getState().syncError).toMatchObject({ code: "network_error" });
});
