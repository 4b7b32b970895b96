import { deliverMail, listRelayedMail } from "@kontor/testing/mail";
import { createTestOrg } from "@kontor/testing/test-org";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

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

async function pressControl(role: string, name: RegExp | string) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

async function pasteText(label: string, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text);
}

async function openMailbox() {
    const member = await (await createTestOrg()).createMember();
    const app = await renderApp(member);
    await pressControl("tab", /More/);
    await pressControl("button", /Mail/);
    await screen.findByText("No messages");
    return { ...app, member };
}

it("accepts an invitation that arrives while the inbox is open", async () => {
    const { member } = await openMailbox();
    await deliverMail(member, { icalEvent: INVITATION, subject: "Board" });

    await pressControl("button", /Board/);
    await pressControl("button", "Accept");

    expect(await screen.findByRole("button", { name: "Accepted" })).toBeOnTheScreen();
});

it("replies to an invitation in the app's language", async () => {
    const member = await (await createTestOrg()).createMember();
    await deliverMail(member, { icalEvent: INVITATION, subject: "Board" });
    await renderApp(member, ({ localization }) => {
        localization.getLanguageTags = () => ["de-DE"];
    });
    await pressControl("tab", /Mehr/);
    await pressControl("button", /E-Mail/);
    await pressControl("button", /Board/);

    await pressControl("button", "Zusagen");

    await waitFor(async () =>
        expect(await listRelayedMail(member)).toEqual([
            expect.stringContaining("Subject: Zugesagt:"),
        ]),
    );
});

it("undoes the archiving of a message that a search found", async () => {
    const { member } = await openMailbox();
    await deliverMail(member, { subject: "Türmaße" });
    await pressControl("button", "Search mail");
    await pasteText("Search", "turm");
    await pressControl("button", /Türmaße/);
    await pressControl("button", "Archive");
    await screen.findByText("Archive");

    await pressControl("button", "Undo");

    await waitFor(() => expect(screen.queryByText("Archive")).toBeNull());
});

it("archives the selected messages together", async () => {
    const { member } = await openMailbox();
    for (const subject of ["Rota", "Budget", "Audit"]) await deliverMail(member, { subject });
    await userEvent.longPress(await screen.findByRole("button", { name: /Audit/ }));
    await pressControl("button", "Select");
    await pressControl("checkbox", /Rota/);

    await pressControl("button", "Archive");

    await screen.findByText("Archived");
    await waitFor(() => expect(screen.queryAllByText(/^(Audit|Rota)$/)).toEqual([]));
    expect(screen.getByRole("button", { name: /Budget/ })).toBeOnTheScreen();
});

it("sends a draft that was written offline to a pasted list", async () => {
    const { member, platform, setOnline } = await openMailbox();
    await setOnline(false);
    await pressControl("button", "New message");
    await pasteText("To", "Max <max@outside.example>; eva@outside.example");
    await pasteText("Subject", "Rota");
    await pressControl("button", "Close");
    await pressControl("radio", "Drafts");
    await pressControl("button", /Rota/);
    await pressControl("button", "Send");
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
    await pressControl("button", "Back");
    await pressControl("button", /Settings/);
    await pressControl("button", /Signature/);
    await pasteText("Signature", "Ward 4");
    await pressControl("button", "Save");
    await pressControl("button", "Back");

    await pressControl("button", /Mail/);
    await pressControl("button", "New message");

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(/Ward 4/);
});

it("invites an outside guest from the event form", async () => {
    const member = await (await createTestOrg()).createMember();
    await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressControl("button", "New event");
    await pasteText("Title", "Audit");

    await pasteText("Guests", "Eva@Outside.example");
    await pressControl("button", "Save");

    await waitFor(async () =>
        expect(await listRelayedMail(member)).toEqual([
            expect.stringMatching(/To: eva@outside\.example.*method=REQUEST/s),
        ]),
    );
});
