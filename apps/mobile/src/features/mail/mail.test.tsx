import { deliverMail, listRelayedMail } from "@kontor/testing/mail";
import { createTestOrg } from "@kontor/testing/test-org";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fillField, longPressText, pressButton, pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/render-app";

const INVITATION = [
    "BEGIN:VCALENDAR",
    "METHOD:REQUEST",
    "BEGIN:VEVENT",
    "UID:1",
    "DTSTART:20300325T090000Z",
    "ORGANIZER:mailto:francesca@outside.example",
    "END:VEVENT",
    "END:VCALENDAR",
].join("\r\n");

async function openMailbox() {
    const member = await (await createTestOrg()).createMember();
    const app = await renderApp(member);
    await pressControl("tab", /More/);
    await pressButton(/Mail/);
    await screen.findByText("No messages");
    return { ...app, member };
}

/** Resolves the web view of the body, which has not reported its height. */
async function openMailWithAttachment() {
    const { member } = await openMailbox();
    const attachments = [{ content: "cGRm", filename: "Report.pdf" }];
    await deliverMail(member, { attachments, subject: "Board", text: "Attached." });
    await pressButton(/Board/);
    return screen.findByLabelText("Message");
}

it("accepts an invitation that arrives while the inbox is open", async () => {
    const { member } = await openMailbox();
    await deliverMail(member, { icalEvent: INVITATION, subject: "Board" });

    await pressButton(/Board/);
    await pressButton("Accept");

    expect(await screen.findByRole("button", { name: "Accepted" })).toBeOnTheScreen();
});

it("replies to an invitation in the app's language", async () => {
    const member = await (await createTestOrg()).createMember();
    await deliverMail(member, { icalEvent: INVITATION, subject: "Board" });
    await renderApp(member, ({ localization }) => {
        localization.getLanguageTags = () => ["de-DE"];
    });
    await pressControl("tab", /Mehr/);
    await pressButton(/E-Mail/);
    await pressButton(/Board/);

    await pressButton("Zusagen");

    await waitFor(async () =>
        expect(await listRelayedMail(member)).toEqual([
            expect.stringContaining("Subject: Zugesagt:"),
        ]),
    );
});

it("lists the attachments only once the body has its height", async () => {
    const body = await openMailWithAttachment();
    expect(screen.queryByText("Report.pdf")).toBeNull();

    await fireEvent(body, "message", JSON.stringify({ height: 40, type: "height" }));

    expect(screen.getByText("Report.pdf")).toBeOnTheScreen();
});

it("lists the attachments when the body's web view crashes", async () => {
    const body = await openMailWithAttachment();

    await fireEvent(body, "crash");

    expect(screen.getByText("Report.pdf")).toBeOnTheScreen();
});

it("undoes the archiving of a message that a search found", async () => {
    const { member } = await openMailbox();
    await deliverMail(member, { subject: "Türmaße" });
    await pressButton("Search mail");
    await fillField("Search", "turm");
    await pressButton(/Türmaße/);
    await pressButton("Archive");
    await screen.findByText("Archive");

    await pressButton("Undo");

    await waitFor(() => expect(screen.queryByText("Archive")).toBeNull());
});

it("archives the selected messages together", async () => {
    const { member } = await openMailbox();
    for (const subject of ["Rota", "Budget", "Audit"]) await deliverMail(member, { subject });
    await longPressText("Audit");
    await pressButton("Select");
    await pressControl("checkbox", /Rota/);

    await pressButton("Archive");

    await screen.findByText("Archived");
    await waitFor(() => expect(screen.queryAllByText(/^(Audit|Rota)$/)).toEqual([]));
    expect(screen.getByRole("button", { name: /Budget/ })).toBeOnTheScreen();
});

it("sends a draft that was written offline to a pasted list", async () => {
    const { member, platform, setOnline } = await openMailbox();
    await setOnline(false);
    await pressButton("New message");
    await fillField("To", "Max <max@outside.example>; eva@outside.example");
    await fillField("Subject", "Rota");
    await pressButton("Close");
    await pressControl("radio", "Drafts");
    await pressButton(/Rota/);
    await pressButton("Send");
    await screen.findByText("Sends when you reconnect");

    await setOnline(true);
    await act(() => platform.lifecycle.setForeground(false));

    await waitFor(async () =>
        expect(await listRelayedMail(member)).toEqual([
            expect.stringContaining("To: Max <max@outside.example>, eva@outside.example"),
        ]),
    );
});

it("starts a new message with the saved signature", async () => {
    await openMailbox();
    await pressButton("Back");
    await pressButton(/Settings/);
    await pressButton(/Signature/);
    await fillField("Signature", "Ward 4");
    await pressButton("Save");
    await pressButton("Back");

    await pressButton(/Mail/);
    await pressButton("New message");

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(/Ward 4/);
});

it("invites an outside guest from the event form", async () => {
    const member = await (await createTestOrg()).createMember();
    await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressButton("New event");
    await fillField("Title", "Audit");

    await fillField("Guests", "Eva@Outside.example");
    await pressButton("Save");

    await waitFor(async () =>
        expect(await listRelayedMail(member)).toEqual([
            expect.stringMatching(/To: eva@outside\.example.*method=REQUEST/s),
        ]),
    );
});
