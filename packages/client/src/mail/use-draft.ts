import type { UseQueryResult } from "@tanstack/react-query";

import type { OpenedDraft } from "./service";

import { useId, useState } from "react";
import { v4 as createUuid } from "uuid";

import { useLocalQuery, useSession } from "../session";

/** The draft as it was on mount: the initial value of the editor. */
export function useOpenedDraft(mailId: string): UseQueryResult<OpenedDraft> {
    const { mail } = useSession().services;
    return useLocalQuery({
        queryKey: ["mail-draft", useId(), mailId],
        tables: [],
        query: () => mail.openDraft(mailId),
    });
}

export function useNewMailId(): string {
    return useState(() => createUuid())[0];
}
