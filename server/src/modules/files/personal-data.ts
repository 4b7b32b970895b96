import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

export function createFileDataHandler({ clock, database }: ServerContext): PersonalDataHandler {
    return {
        tables: {
            files: { omissionReason: "A file is exported with the record that references it." },
        },
        // The clean-up job then deletes those of the files that no record references.
        eraseData: ({ userId }) =>
            database
                .updateTable("files")
                .set({ expiresAt: clock.now(), uploaderId: null })
                .where("uploaderId", "=", userId)
                .execute(),
    };
}
