import { z } from "zod";

import { emailSchema, timestampSchema, tokenSchema } from "../../api/schemas.ts";
import { deviceIdentitySchema } from "../devices/index.ts";

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

// Keyboards differ in whether they compose accented letters.
const passwordSchema = z.string().normalize("NFC").max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const signInSchema = deviceIdentitySchema.extend({
    email: emailSchema,
    password: passwordSchema.min(1),
});

export const passwordChangeSchema = z.object({
    currentPassword: passwordSchema.min(1),
    newPassword: newPasswordSchema,
});

export const passwordResetSchema = z.object({
    email: emailSchema,
    code: tokenSchema,
    newPassword: newPasswordSchema,
});

export const resetCodeSchema = z
    .object({ code: z.string(), expiresAt: timestampSchema })
    .meta({ id: "ResetCode" });

export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
export type ResetCode = z.output<typeof resetCodeSchema>;
export type SignInInput = z.output<typeof signInSchema>;
