import type { TestMember, TestOrg } from "@kontor/testing/test-org";
import type { BrowserContext, Page } from "@playwright/test";

import { getTestServerUrl } from "@kontor/testing/server";
import { createTestOrg } from "@kontor/testing/test-org";
import { test as baseTest, expect } from "@playwright/test";

import { submitSignIn } from "./actions";
import { watchBrowserFailures } from "./browser-failures";

type MemberOptions = Parameters<TestOrg["createMember"]>[0];

interface Fixtures {
    /** The shared test server. Override it in a test that needs a server of its own. */
    serverUrl: string;
    /** A new org without members. */
    org: TestOrg;
    /** Console errors, uncaught exceptions and foreign requests. Any that remain fail the test. */
    browserFailures: string[];
    /** Opens the app on a new device, signed out. */
    openApp: (path?: string) => Promise<Page>;
    /** Signs `member` in on a new device. */
    signIn: (member: TestMember) => Promise<Page>;
    /** Adds a member to `org` and signs them in. */
    createSignedInMember: (options?: MemberOptions) => Promise<TestMember & { page: Page }>;
}

export const test = baseTest.extend<Fixtures>({
    serverUrl: ({}, use) => use(getTestServerUrl()),
    async org({ serverUrl }, use) {
        await use(await createTestOrg(serverUrl));
    },
    async browserFailures({}, use) {
        const failures: string[] = [];
        await use(failures);
        expect(failures, "browser failures").toEqual([]);
    },
    async openApp({ browser, browserFailures, serverUrl }, use) {
        const contexts: BrowserContext[] = [];
        await use(async (path = "/") => {
            const context = await browser.newContext({ baseURL: process.env.E2E_PREVIEW_URL });
            contexts.push(context);
            watchBrowserFailures(context, serverUrl, (failure) => browserFailures.push(failure));

            const url = new URL(path, process.env.E2E_PREVIEW_URL);
            url.searchParams.set("server", serverUrl);
            const page = await context.newPage();
            await page.goto(url.href);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
    async signIn({ openApp }, use) {
        await use(async (member) => {
            const page = await openApp();
            await submitSignIn(page, member);
            await expect(page.getByRole("tab", { name: /^Chat/ })).toBeVisible();
            return page;
        });
    },
    async createSignedInMember({ org, signIn }, use) {
        await use(async (options) => {
            const member = await org.createMember(options);
            return { ...member, page: await signIn(member) };
        });
    },
});

export { expect };
