import type { QueryObserverOptions } from "@tanstack/react-query";

import type { Session } from "../session";

import { waitUntil } from "@kontor/testing/wait-until";
import { QueryObserver } from "@tanstack/react-query";
import { expect, it, onTestFinished, vi } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { createEntry } from "../../test/test-operation";
import { countOutboxEntries } from "../outbox";

/** Subscribes as a mounted component does, and returns a getter of the current data. */
async function observeQuery<Data>({ queryClient }: Session, options: QueryObserverOptions<Data>) {
    const observer = new QueryObserver(queryClient, options);
    onTestFinished(observer.subscribe(vi.fn()));
    await waitUntil(() => observer.getCurrentResult().isSuccess);
    return () => observer.getCurrentResult().data;
}

function observeDeviceCount(session: Session) {
    return observeQuery(session, {
        queryKey: ["devices", "count"],
        queryFn: async () => (await session.api.listDevices(session.userId)).data.items.length,
    });
}

it("restores a server query after an offline restart", async () => {
    const device = await signInDevice();
    await observeDeviceCount(device.session);
    device.setOnline(false);

    await device.restart();

    expect(device.session.queryClient.getQueryData(["devices", "count"])).toBe(1);
});

it("refetches a query when the server reports its resource changed", async () => {
    const member = await createMember();
    const [device, otherDevice] = [await signInDevice(member), await signInDevice(member)];
    const getDeviceCount = await observeDeviceCount(device.session);

    await otherDevice.client.signOut();

    await expect.poll(getDeviceCount).toBe(1);
});

it("discards a prefetch that began before its resource changed", async () => {
    const member = await createMember();
    const [device, otherDevice] = [await signInDevice(member), await signInDevice(member)];
    const { queryClient } = device.session;
    const queryKey = ["devices", "prefetch"];
    queryClient.query({ queryKey, queryFn: () => new Promise(vi.fn()) }).catch(vi.fn());

    await otherDevice.client.signOut();

    await expect.poll(() => queryClient.getQueryState(queryKey)?.fetchStatus).toBe("idle");
});

it("refetches server queries after a reconnection", async () => {
    const member = await createMember();
    const device = await signInDevice(member);
    const getDeviceCount = await observeDeviceCount(device.session);
    device.setOnline(false);
    await signInDevice(member);

    device.setOnline(true);

    await expect.poll(getDeviceCount).toBe(2);
});

it("refetches a local query after a commit to its table", async () => {
    const { session, setOnline } = await signInDevice();
    setOnline(false);
    const getEntryCount = await observeQuery(session, {
        queryKey: ["local", "entryCount"],
        queryFn: () => countOutboxEntries(session.database),
        meta: { tables: ["outbox"] },
    });

    await session.outbox.enqueue(createEntry("first"));

    await expect.poll(getEntryCount).toBe(1);
});
