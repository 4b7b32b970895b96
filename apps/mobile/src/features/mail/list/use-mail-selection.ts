import type { MailItem } from "@kontor/client/mail";

import type { MailSelection } from "../use-mail-actions";

import { useCallback, useState } from "react";

export interface MailSelectionState {
    /** Undefined while no message of the list is selected. */
    mails: MailSelection | undefined;
    clear: () => void;
    selectAll: () => void;
    toggleMail: (mailId: string) => void;
}

/** A queued message cannot be selected, because the server does not have it yet. */
export function useMailSelection(items: MailItem[] = []): MailSelectionState {
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const selectableItems = items.filter(({ isQueued }) => !isQueued);
    const [first, ...others] = selectableItems.filter(({ id }) => selectedIds.includes(id));
    return {
        mails: first && [first, ...others],
        clear: useCallback(() => setSelectedIds([]), []),
        selectAll: () => setSelectedIds(selectableItems.map(({ id }) => id)),
        toggleMail: useCallback((mailId) => {
            setSelectedIds((ids) =>
                ids.includes(mailId) ? ids.filter((id) => id !== mailId) : [...ids, mailId],
            );
        }, []),
    };
}
