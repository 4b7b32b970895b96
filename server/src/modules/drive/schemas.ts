import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { fileInfoSchema, fileNameSchema } from "../files/index.ts";

export const MAX_SHARES_PER_ITEM = 500;
export const MAX_ITEM_COUNT = 1000;

const accessSchema = z.enum(["view", "edit"]).meta({ id: "DriveAccess" });

const parentIdSchema = idSchema.nullable().describe("Null for the caller's own top level");

const itemSchema = z
    .object({
        id: idSchema,
        parentId: idSchema.nullable(),
        name: z.string(),
        file: fileInfoSchema.nullable().describe("Null for a folder"),
        itemCount: z.int().describe(`A folder's direct items, counted up to ${MAX_ITEM_COUNT}`),
        driveId: idSchema.describe("The member whose own files contain the item"),
        ownerId: idSchema,
        modifiedAt: timestampSchema,
        trashedAt: timestampSchema.nullable(),
        isShared: z.boolean().describe("Whether the item itself has a share"),
        canEdit: z.boolean().describe("Rename it, replace its content or add items to it"),
        canMove: z.boolean().describe("Move it within its drive, trash it or restore it"),
        canManage: z.boolean().describe("Share it, move it to another drive or delete it for good"),
    })
    .meta({ id: "DriveItem" });

export const itemPageSchema = createPageSchema(itemSchema, "DriveItemPage");

export const itemDetailsSchema = z
    .object({
        item: itemSchema,
        ancestors: z.array(itemSchema).describe("Those that the caller may open, outermost first"),
    })
    .meta({ id: "DriveItemDetails" });

export const folderQuerySchema = pageQuerySchema.extend({
    folderId: idSchema.optional().describe("Omitted for the caller's own top level"),
    sort: z.enum(["name", "modified", "size"]).default("name"),
    direction: z.enum(["asc", "desc"]).default("asc"),
});

export const viewParamsSchema = z.object({ view: z.enum(["shared", "recent", "trash"]) });

export const renameSchema = z.object({ name: fileNameSchema });

export const moveSchema = z.object({ parentId: parentIdSchema });

const newItemSchema = moveSchema.extend({
    id: idSchema.describe("Chosen by the client. A repeated request creates one item"),
});

export const newFolderSchema = newItemSchema.extend(renameSchema.shape);

export const newFileSchema = newItemSchema.extend({ file: fileInfoSchema });

export const replacementSchema = z.object({ operationId: idSchema, file: fileInfoSchema });

export const newSharesSchema = z.object({
    userIds: z.array(idSchema).min(1).max(MAX_SHARES_PER_ITEM),
    access: accessSchema,
});

const shareSchema = z
    .object({
        itemId: idSchema.describe(
            "The item itself, or the folder from which it inherits the share",
        ),
        userId: idSchema,
        access: accessSchema,
    })
    .meta({ id: "DriveShare" });

export const shareListSchema = z
    .object({ items: z.array(shareSchema) })
    .meta({ id: "DriveShareList" });

export type DriveItem = z.output<typeof itemSchema>;
export type DriveItemDetails = z.output<typeof itemDetailsSchema>;
export type DriveView = z.output<typeof viewParamsSchema>["view"];
export type FolderQuery = z.output<typeof folderQuerySchema>;
export type NewFile = z.output<typeof newFileSchema>;
export type NewFolder = z.output<typeof newFolderSchema>;
export type NewShares = z.output<typeof newSharesSchema>;
export type Replacement = z.output<typeof replacementSchema>;
export type ShareList = z.output<typeof shareListSchema>;
