import type { DriveItem } from "@kontor/client/api";
import type { PagedList } from "@kontor/client/session";

import { searchOccurrences, useStoredOccurrences } from "@kontor/client/calendar";
import { useMessageSearch } from "@kontor/client/chat";
import { useDriveSearch } from "@kontor/client/drive";
import { useMailSearch } from "@kontor/client/mail";
import { useMemberSearch } from "@kontor/client/members";
import { useTasks } from "@kontor/client/tasks";
import { type ReactNode, useMemo } from "react";

import { MessageResultRow, PersonResultRow } from "../chat";
import { MailRow } from "../mail";
import { TaskRow } from "../tasks";
import { EventResultRow } from "./EventResultRow";

export const SEARCH_SCOPES = [
    "all",
    "people",
    "messages",
    "files",
    "events",
    "tasks",
    "mail",
] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];

export interface ResultRow {
    key: string;
    render: () => ReactNode;
    /** The list recycles rows of the same type. */
    type: string;
}

export interface ResultGroup {
    /** Undefined for a group that is searched on the device. */
    request?: PagedList<unknown>;
    rows: ResultRow[];
    scope: SearchScope;
}

/** The scopes that hold no E2E content and that the server searches. */
export const SERVER_SCOPES: SearchScope[] = ["files", "tasks", "mail"];

/** Without `includesServer`, no request carries `query`, and `SERVER_SCOPES` are left out. */
export function useResultGroups(
    { includesServer, query }: { includesServer: boolean; query: string },
    renderDriveItem: (item: DriveItem) => ReactNode,
): ResultGroup[] {
    const serverQuery = includesServer ? query : "";
    const people = useMemberSearch(query);
    const messages = useMessageSearch({ includesServer, query });
    const files = useDriveSearch(serverQuery);
    const occurrences = useStoredOccurrences();
    const events = useMemo(
        () => searchOccurrences(occurrences ?? [], query, new Date()),
        [occurrences, query],
    );
    const tasks = useTasks({ filter: "team", query: serverQuery || undefined });
    const mail = useMailSearch(serverQuery);
    const groups = [
        createGroup("people", {
            getId: ({ id }) => id,
            items: people,
            renderItem: (member) => <PersonResultRow member={member} />,
        }),
        createGroup("messages", {
            getId: ({ id }) => id,
            items: messages.data,
            renderItem: (message) => <MessageResultRow message={message} searchText={query} />,
            request: messages,
        }),
        createGroup("files", {
            getId: ({ id }) => id,
            items: files.data,
            renderItem: renderDriveItem,
            request: files,
        }),
        createGroup("events", {
            getId: ({ key }) => key,
            items: events,
            renderItem: (occurrence) => <EventResultRow occurrence={occurrence} />,
        }),
        createGroup("tasks", {
            getId: ({ task }) => task.id,
            items: tasks.views,
            renderItem: (view) => <TaskRow view={view} />,
            request: tasks.query,
        }),
        createGroup("mail", {
            getId: ({ id }) => id,
            items: mail.data,
            renderItem: (item) => <MailRow mail={item} showsFolder={item.folder !== "inbox"} />,
            request: mail,
        }),
    ];
    return groups.filter(({ scope }) => includesServer || !SERVER_SCOPES.includes(scope));
}

interface GroupSource<Item> extends Pick<ResultGroup, "request"> {
    getId: (item: Item) => string;
    items: Item[] | undefined;
    renderItem: (item: Item) => ReactNode;
}

function createGroup<Item>(
    scope: SearchScope,
    { getId, items = [], renderItem, request }: GroupSource<Item>,
): ResultGroup {
    const rows = items.map((item) => ({
        key: `${scope}/${getId(item)}`,
        render: () => renderItem(item),
        type: scope,
    }));
    return { request, rows, scope };
}
