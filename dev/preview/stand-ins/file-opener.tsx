import type { FileOpener } from "@kontor/client/platform";

import { getCssVariables } from "@kontor/mobile/src/theme/tokens";
import { createRoot } from "react-dom/client";

import { PanelButton } from "../panel/controls";

/** Shows a dialog where a phone would show its "open with" chooser. */
export const fileOpener: FileOpener = {
    openWith({ name, uri }) {
        const container = document.body.appendChild(document.createElement("div"));
        const root = createRoot(container);
        const closeDialog = (): void => {
            root.unmount();
            container.remove();
        };
        root.render(
            <dialog
                aria-label="Open with"
                className="m-auto flex w-[300px] flex-col gap-3 rounded-sheet border border-border-strong bg-surface p-5 text-[13px] text-muted backdrop:bg-black/60"
                onClose={closeDialog}
                ref={(dialog) => dialog?.showModal()}
                style={getCssVariables("dark")}
            >
                <h2 className="text-[16px] font-semibold text-primary">Open with</h2>
                <p className="break-words font-semibold text-body">{name}</p>
                <p>A phone lists the apps that can open this file here.</p>
                <a
                    className="rounded-button bg-accent p-3 text-center font-semibold text-on-accent"
                    download={name}
                    href={uri}
                >
                    Download
                </a>
                <PanelButton label="Cancel" onClick={closeDialog} />
            </dialog>,
        );
        return Promise.resolve();
    },
};
