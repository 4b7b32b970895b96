import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../api/pagination.ts";
import { idSchema, textSchema, timestampSchema } from "../../api/schemas.ts";
import { orgSchema } from "../orgs/index.ts";

export const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_PHOTO_BYTES = 1024 * 1024;

export const displayNameSchema = textSchema.min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const profilePhotoSchema = z.object({
    id: idSchema,
    sizeBytes: z.int().min(1).max(MAX_PHOTO_BYTES),
});

export const memberRoleSchema = z.enum(["member", "admin"]).meta({ id: "MemberRole" });

const memberSchema = z
    .object({
        id: idSchema,
        email: z.string(),
        displayName: z.string(),
        role: memberRoleSchema,
        status: z.enum(["invited", "active", "deactivated", "erased"]).meta({ id: "MemberStatus" }),
        photoFileId: idSchema.nullable().describe("A JPEG file"),
        photoSizeBytes: z.int().nullable(),
        directoryVersion: z.int().describe("The org's change counter at this member's last change"),
    })
    .meta({ id: "Member" });

export const memberPageSchema = createPageSchema(memberSchema, "MemberPage");

export const directoryQuerySchema = pageQuerySchema.extend({
    afterVersion: z.coerce.number().check(z.int32()).min(0).default(0),
    search: textSchema.max(MAX_DISPLAY_NAME_LENGTH).optional(),
});

export const accountSchema = z
    .object({
        member: memberSchema,
        org: orgSchema,
        hasPassword: z.boolean(),
        passwordResetAt: timestampSchema
            .nullable()
            .describe("A password reset that this device has not acknowledged"),
    })
    .meta({ id: "Account" });

export type Account = z.output<typeof accountSchema>;
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;
export type Member = z.output<typeof memberSchema>;
export type ProfilePhoto = z.output<typeof profilePhotoSchema>;
