import type { Invitation } from "../api";

import Papa from "papaparse";

export function formatInvitationsCsv(invitations: Invitation[]): string {
    return Papa.unparse(
        {
            fields: ["email", "link", "expires_at"],
            data: invitations.map(({ email, expiresAt, link }) => [email, link, expiresAt]),
        },
        { escapeFormulae: true },
    );
}
