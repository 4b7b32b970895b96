import MailComposer from "nodemailer/lib/mail-composer";
import { describe, expect, test } from "vitest";

import { sanitizeBody } from "../../src/modules/mail/content/html.ts";
import { convertTextToHtml, createSnippet } from "../../src/modules/mail/content/text.ts";
import { parseMessage } from "../../src/modules/mail/index.ts";
import { MAX_DISPLAYED_BODY_LENGTH } from "../../src/modules/mail/limits.ts";

describe("parseMessage", () => {
    test.each([
        ["windows-1250", "=A3=F3d=9F", "Łódź"],
        ["windows-1257", "R=EEga =D0iauliai", "Rīga Šiauliai"],
        ["ISO-8859-7", "=C1=E8=DE=ED=E1", "Αθήνα"],
        ["windows-1252", "=80 =84Preis=93", "€ „Preis“"],
    ])("decodes %s", async (charset, encodedText, expected) => {
        const source = [
            `Subject: =?${charset}?Q?${encodedText.replaceAll(" ", "_")}?=`,
            `Content-Type: text/plain; charset=${charset}`,
            "Content-Transfer-Encoding: quoted-printable",
            "",
            encodedText,
        ].join("\r\n");

        const { fields } = await parseMessage(Buffer.from(source));

        expect(fields).toMatchObject({ bodyText: expected, subject: expected });
    });

    test("separates the images that the HTML shows from the attachments", async () => {
        const composer = new MailComposer({
            html: '<img src="cid:logo%40sender">',
            attachments: [
                { filename: "logo.png", content: "1", cid: "logo@sender" },
                { filename: "unused.png", content: "2", cid: "unused@sender" },
            ],
        });

        expect(await parseMessage(await composer.compile().build())).toMatchObject({
            attachments: [{ name: "unused.png" }],
            fields: { bodyHtml: expect.stringContaining('src="cid:image-0@kontor"') },
            inlineImages: [{ name: "logo.png" }],
        });
    });

    test("lists an embedded file that is not a displayable image as an attachment", async () => {
        const composer = new MailComposer({
            html: '<img src="cid:scan@sender">',
            attachments: [{ filename: "scan.tiff", content: "1", cid: "scan@sender" }],
        });

        const { attachments } = await parseMessage(await composer.compile().build());

        expect(attachments).toMatchObject([{ name: "scan.tiff" }]);
    });

    test("derives the text of a message that has only HTML", async () => {
        const source = "Content-Type: text/html\r\n\r\n<style>p{}</style><h1>Fish &amp; chips</h1>";

        expect((await parseMessage(Buffer.from(source))).fields.bodyText).toBe("Fish & chips");
    });

    test("lists the calendar of an invitation once", async () => {
        const source = await new MailComposer({ icalEvent: "BEGIN:VCALENDAR" }).compile().build();

        expect((await parseMessage(source)).attachments).toMatchObject([{ name: "invite.ics" }]);
    });

    test("shows a delivery status as text", async () => {
        const source = "Content-Type: message/delivery-status\r\n\r\nStatus: 5.1.1";

        expect((await parseMessage(Buffer.from(source))).fields.bodyText).toBe("Status: 5.1.1");
    });

    test.each([
        [["Photo25.jpg"], ["Photo25.jpg"]],
        [["https://a.example/b/Stra%C3%9Fe.jpg?size=2"], ["Straße.jpg"]],
        [["https://a.example/image"], ["attachment.jpeg"]],
        [
            [null, "second.jpg"],
            ["attachment.jpeg", "second.jpg"],
        ],
    ])("names attachments by the Content-Location values %j", async (locations, expectedNames) => {
        const parts = locations.map(
            (location) =>
                `--b\r\nContent-Type: image/jpeg\r\n${location ? `Content-Location: ${location}\r\n` : ""}\r\n1\r\n`,
        );
        const source = `Content-Type: multipart/mixed; boundary=b\r\n\r\n${parts.join("")}--b--`;

        const { attachments } = await parseMessage(Buffer.from(source));

        expect(attachments.map(({ name }) => name)).toEqual(expectedNames);
    });

    test("prefixes the text of at most eight levels of HTML quotes", async () => {
        const source = `Content-Type: text/html\r\n\r\n${"<blockquote>".repeat(20)}Yes`;

        const { fields } = await parseMessage(Buffer.from(source));

        expect(fields.bodyText).toBe(`${"> ".repeat(8)}Yes`);
    });

    test("attaches a body that is too long to display", async () => {
        const source = `Subject: Log\r\n\r\n${"x".repeat(MAX_DISPLAYED_BODY_LENGTH + 1)}`;

        expect((await parseMessage(Buffer.from(source))).attachments).toMatchObject([
            { name: "message.txt" },
        ]);
    });
});

describe("sanitizeBody", () => {
    test.each([
        '<script src="https://tracker.example/a.js">fetch("https://tracker.example")</script>',
        '<p onclick="tracker()">a</p>',
        '<a href="javascript:tracker()" ping="https://tracker.example">a</a>',
        '<form action="https://tracker.example"><input type="image" src="https://tracker.example"></form>',
        '<link rel="stylesheet" href="https://tracker.example"><base href="https://tracker.example">',
        '<meta http-equiv="refresh" content="0;url=https://tracker.example">',
        '<style>@import "https://tracker.example";</style>',
        '<p style="background: red URL(https://tracker.example)">a</p>',
        '<p style="background: \\75rl(//tracker.example)">a</p>',
        `<p style="background: image-set('//tracker.example' 1x)">a</p>`,
        '<table background="https://tracker.example"></table>',
        '<img srcset="https://tracker.example 2x" data-remote-src="tracker:">',
        '<svg><image href="https://tracker.example"/></svg><iframe src="https://tracker.example">',
    ])("removes the active part of %s", (html) => {
        expect(sanitizeBody(html, () => undefined)).not.toContain("tracker");
    });

    test.each(["https://", "http://", "//"])("defers an image at %shost", (prefix) => {
        expect(sanitizeBody(`<img src="${prefix}host/a.png">`, () => undefined)).toBe(
            '<img data-remote-src="https://host/a.png" />',
        );
    });

    test("keeps colours and spacing", () => {
        const html = '<p style="color:rgb(1, 2, 3);padding:4px 8px">a</p>';

        expect(sanitizeBody(html, () => undefined)).toBe(html);
    });

    test.each([
        ['<div class="gmail_quote">', "element"],
        ['<blockquote type="cite">', "element"],
        ['<div id="divRplyFwdMsg">', "marker"],
        ['<div id="SkyDrivePlaceholder">', "marker"],
        ['<p><b><span lang="en">From:</span></b> Eva<br><b>Sent:</b> Monday</p>', "marker"],
        ["<div><b>De&nbsp;:</b> Eva<br>\n<b>Envoyé&nbsp;:</b> lundi</div>", "marker"],
    ])("marks the quote %s", (html, expected) => {
        expect(sanitizeBody(html, () => undefined)).toContain(`data-quote="${expected}"`);
    });

    test("does not mark an itinerary as a quote", () => {
        const html = "<p><b>From:</b> Berlin<br><b>To:</b> Riga</p>";

        expect(sanitizeBody(html, () => undefined)).not.toContain("data-quote");
    });
});

describe("plain text", () => {
    test("stays text in HTML", () => {
        expect(convertTextToHtml("<b>&amp;</b>")).toContain("&lt;b&gt;&amp;amp;&lt;/b&gt;");
    });

    test("gets links", () => {
        expect(convertTextToHtml("See https://a.example/b.")).toContain(
            'href="https://a.example/b"',
        );
    });

    test("keeps markup next to a link as text", () => {
        expect(convertTextToHtml("<i>a.example.com</i>")).not.toContain("<i>");
    });

    test("leaves a text with thousands of quotes unformatted", () => {
        expect(convertTextToHtml("> a\nb\n".repeat(3000))).not.toContain("<blockquote");
    });

    test("nests quoted lines", () => {
        expect(convertTextToHtml("Yes\n> Really?\n>> No").match(/<blockquote/g)).toHaveLength(2);
    });

    test("treats the text from Outlook's header block on as a quote", () => {
        const html = convertTextToHtml("Ja\r\n\r\nVon: Eva\r\nGesendet: Montag\r\n\r\nWirklich?");

        expect(html).toMatch(/Ja.*<blockquote.*Von: Eva.*Wirklich/);
    });

    test("leaves quoted lines out of the snippet", () => {
        expect(createSnippet("> Really?\r\nYes,\r\nreally")).toBe("Yes, really");
    });
});
