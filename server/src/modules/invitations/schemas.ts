import { z } from "zod";

import { emailSchema, idSchema, timestampSchema, tokenSchema } from "../../api/schemas.ts";
import { deviceIdentitySchema } from "../devices/index.ts";
import { displayNameSchema, memberRoleSchema } from "../members/index.ts";
import { newPasswordSchema } from "../passwords/index.ts";

const MAX_INVITATIONS_PER_REQUEST = 500;

export const invitationRequestSchema = z.object({
    emails: z.array(emailSchema).min(1).max(MAX_INVITATIONS_PER_REQUEST),
    role: memberRoleSchema,
});

const invitationSchema = z
    .object({ userId: idSchema, email: z.string(), link: z.string(), expiresAt: timestampSchema })
    .meta({ id: "Invitation" });

const skippedAddressSchema = z
    .object({
        email: z.string(),
        reason: z.enum(["already_member", "deactivated", "other_domain"]),
    })
    .meta({ id: "SkippedAddress" });

export const invitationBatchSchema = z
    .object({ invitations: z.array(invitationSchema), skipped: z.array(skippedAddressSchema) })
    .meta({ id: "InvitationBatch" });

export const invitationPreviewSchema = z
    .object({ email: z.string(), orgName: z.string(), ssoEnabled: z.boolean() })
    .meta({ id: "InvitationPreview" });

export const acceptanceSchema = deviceIdentitySchema.extend({
    token: tokenSchema,
    displayName: displayNameSchema,
    password: newPasswordSchema,
});

export type Acceptance = z.output<typeof acceptanceSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type InvitationBatch = z.output<typeof invitationBatchSchema>;
export type InvitationPreview = z.output<typeof invitationPreviewSchema>;
export type InvitationRequest = z.output<typeof invitationRequestSchema>;
export type SkipReason = z.output<typeof skippedAddressSchema>["reason"];
