import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";

import { z } from "zod";

import { idParamsSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { createFile, createFolder, replaceContent } from "./create.ts";
import { moveItem, renameItem } from "./organize.ts";
import {
    moveSchema,
    newFileSchema,
    newFolderSchema,
    renameSchema,
    replacementSchema,
} from "./schemas.ts";
import { deleteItem, emptyTrash, restoreItem, trashItem } from "./trash.ts";

export function createItemRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "createDriveFolder",
            method: "post",
            path: "/drive/folders",
            summary: "Create a folder",
            access: "member",
            input: { body: newFolderSchema },
            output: z.void(),
            handle: ({ body, caller }) => createFolder(context, caller, body),
        }),
        defineRoute({
            operationId: "createDriveFile",
            method: "post",
            path: "/drive/files",
            summary: "Add a stored file to a folder. A name that is taken gets a number",
            access: "member",
            input: { body: newFileSchema },
            output: z.void(),
            handle: ({ body, caller }) => createFile(context, caller, body),
        }),
        defineRoute({
            operationId: "replaceDriveFile",
            method: "put",
            path: "/drive/items/:id/content",
            summary: "Replace a file's content with a stored file",
            access: "member",
            input: { body: replacementSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) => replaceContent(context, caller, params.id, body),
        }),
        defineRoute({
            operationId: "renameDriveItem",
            method: "put",
            path: "/drive/items/:id/name",
            summary: "Rename a file or folder",
            access: "member",
            input: { body: renameSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) => renameItem(context, caller, params.id, body.name),
        }),
        defineRoute({
            operationId: "moveDriveItem",
            method: "put",
            path: "/drive/items/:id/parent",
            summary: "Move a file or folder. A name that is taken gets a number",
            access: "member",
            input: { body: moveSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                moveItem(context, caller, params.id, body.parentId),
        }),
        defineRoute({
            operationId: "trashDriveItem",
            method: "post",
            path: "/drive/items/:id/trash",
            summary: "Move a file or folder to the trash",
            access: "member",
            input: { params: idParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => trashItem(context, caller, params.id),
        }),
        defineRoute({
            operationId: "restoreDriveItem",
            method: "post",
            path: "/drive/items/:id/restore",
            summary: "Take a file or folder out of the trash",
            access: "member",
            input: { params: idParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => restoreItem(context, caller, params.id),
        }),
        defineRoute({
            operationId: "deleteDriveItem",
            method: "delete",
            path: "/drive/items/:id",
            summary: "Permanently delete a trashed file or folder",
            access: "member",
            input: { params: idParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => deleteItem(context, caller, params.id),
        }),
        defineRoute({
            operationId: "emptyDriveTrash",
            method: "delete",
            path: "/drive/trash",
            summary: "Permanently delete the items in the caller's trash",
            access: "member",
            input: {},
            output: z.void(),
            handle: ({ caller }) => emptyTrash(context, caller),
        }),
    ];
}
