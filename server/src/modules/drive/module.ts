import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { pageQuerySchema } from "../../api/pagination.ts";
import { idParamsSchema, idSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { searchQuerySchema } from "../search/index.ts";
import { getItem, listFolder } from "./browse.ts";
import { createItemRoutes } from "./item-routes.ts";
import { createDriveDataHandler } from "./personal-data.ts";
import { createDriveFilePolicy } from "./recents.ts";
import { createDriveRetentionRules } from "./retention.ts";
import {
    folderQuerySchema,
    itemDetailsSchema,
    itemPageSchema,
    newSharesSchema,
    shareListSchema,
    viewParamsSchema,
} from "./schemas.ts";
import { searchItems } from "./search.ts";
import { listShares, revokeShare, shareItem } from "./shares.ts";
import { listView } from "./views.ts";

export function createDriveModule(context: ServerContext): ServerModule {
    return {
        personalData: createDriveDataHandler(context),
        retentionRules: createDriveRetentionRules(context),
        routes: [
            ...createListRoutes(context),
            ...createItemRoutes(context),
            ...createShareRoutes(context),
        ],
        fileAccessPolicy: createDriveFilePolicy(context),
    };
}

function createListRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "listDriveFolder",
            method: "get",
            path: "/drive/items",
            summary: "List a folder's subfolders, then its files",
            access: "member",
            input: { query: folderQuerySchema },
            output: itemPageSchema,
            handle: ({ caller, query }) => listFolder(context, caller, query),
        }),
        defineRoute({
            operationId: "getDriveItem",
            method: "get",
            path: "/drive/items/:id",
            summary: "Get a file or folder, and the folders above it",
            access: "member",
            input: { params: idParamsSchema },
            output: itemDetailsSchema,
            handle: ({ caller, params }) => getItem(context, caller, params.id),
        }),
        defineRoute({
            operationId: "listDriveView",
            method: "get",
            path: "/drive/views/:view",
            summary: "List the caller's shared, recent or trashed items, newest first",
            access: "member",
            input: { params: viewParamsSchema, query: pageQuerySchema },
            output: itemPageSchema,
            handle: ({ caller, params, query }) => listView(context, caller, params.view, query),
        }),
        defineRoute({
            operationId: "searchDrive",
            method: "get",
            path: "/search/drive",
            summary: "Find the caller's own and shared items by name",
            access: "member",
            input: { query: searchQuerySchema },
            output: itemPageSchema,
            handle: ({ caller, query }) => searchItems(context, caller, query),
        }),
    ];
}

function createShareRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "listDriveShares",
            method: "get",
            path: "/drive/items/:id/shares",
            summary: "List an item's own and inherited shares",
            access: "member",
            input: { params: idParamsSchema },
            output: shareListSchema,
            handle: ({ caller, params }) => listShares(context, caller, params.id),
        }),
        defineRoute({
            operationId: "shareDriveItem",
            method: "post",
            path: "/drive/items/:id/shares",
            summary: "Share an item with members, or change their access",
            access: "member",
            input: { body: newSharesSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) => shareItem(context, caller, params.id, body),
        }),
        defineRoute({
            operationId: "revokeDriveShare",
            method: "delete",
            path: "/drive/items/:id/shares/:userId",
            summary: "Revoke a member's share, or give up the caller's own",
            access: "member",
            input: { params: idParamsSchema.extend({ userId: idSchema }) },
            output: z.void(),
            handle: ({ caller, params }) => revokeShare(context, caller, params.id, params.userId),
        }),
    ];
}
