import type { AddressInfo } from "node:net";

import { once } from "node:events";
import { createServer } from "node:net";

import { deliverMail } from "@kontor/testing/mail";

import { test as baseTest, expect } from "../support/fixtures";
import { openMail } from "../support/mail-actions";

const PIXEL_GIF = "R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7";

const test = baseTest.extend<{ tracker: { connectionCount: number; url: string } }>({
    async tracker({}, use) {
        const server = createServer();
        await once(server.listen(0, "127.0.0.1"), "listening");
        const { port } = server.address() as AddressInfo;
        const tracker = { connectionCount: 0, url: `https://127.0.0.1:${String(port)}` };
        server.on("connection", (socket) => {
            tracker.connectionCount += 1;
            socket.destroy();
        });
        await use(tracker);
        server.close();
    },
});

test("requests nothing until the member asks, and then only images", async ({
    createSignedInMember,
    tracker,
}) => {
    const { url } = tracker;
    const member = await createSignedInMember();
    const requestedUrls: string[] = [];
    await member.page.context().route(`${url}/**`, (route) => {
        requestedUrls.push(route.request().url());
        return route.fulfill({ body: Buffer.from(PIXEL_GIF, "base64"), contentType: "image/gif" });
    });
    await deliverMail(member, {
        subject: "Newsletter",
        attachments: [{ cid: "logo", content: PIXEL_GIF, filename: "logo.gif" }],
        html: `<link rel="stylesheet" href="${url}/sheet"><link rel="preconnect" href="${url}">
            <meta http-equiv="refresh" content="0;url=${url}/refresh">
            <style>@import "${url}/import"; p { background: url(${url}/rule) }</style>
            <script src="${url}/script"></script><script>fetch("${url}/fetch")</script>
            <form action="${url}/form"><input type="image" src="${url}/input"></form>
            <p style="background: url(${url}/style)">Offer</p><iframe src="${url}/frame"></iframe>
            <video poster="${url}/poster"></video><table background="${url}/table"></table>
            <img src="${url}/image" srcset="${url}/srcset 1x" onerror="fetch('${url}/error')">
            <img src="cid:logo" alt="Logo">`,
    });

    const body = await openMail(member.page, "Newsletter");
    await expect(body.getByAltText("Logo")).toHaveJSProperty("naturalWidth", 1);
    expect(requestedUrls).toEqual([]);
    expect(tracker.connectionCount).toBe(0);

    await member.page.getByRole("button", { name: "Show" }).click();
    await expect.poll(() => requestedUrls).toEqual([`${url}/image`]);
});

test("adapts a desktop message to a dark phone screen", async ({ createSignedInMember }) => {
    const member = await createSignedInMember();
    await deliverMail(member, {
        subject: "Figures",
        html: `<p style="color: black">Black text</p><p style="background: white">White page</p>
            <table width="900"><tr><td width="800">First</td><td>Last</td></tr></table>
            <blockquote type="cite">Earlier message</blockquote>`,
    });

    const body = await openMail(member.page, "Figures");

    await expect(body.getByText("Black text")).toHaveCSS("color", "rgb(228, 228, 231)");
    await expect(body.getByText("White page")).toHaveCSS("color", "rgb(39, 39, 42)");
    await expect(body.getByText("Last")).toBeInViewport({ ratio: 1 });
    await expect(body.getByText("Earlier message")).toBeHidden();
    await body.getByText("Quoted text").click();
    await expect(body.getByText("Earlier message")).toBeInViewport({ ratio: 1 });
});
