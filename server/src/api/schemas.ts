import { z } from "zod";

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;

/** Lower case, because ids are compared as strings and authenticate ciphertexts. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({ offset: true });

/** Text that a member typed. Chain `.min()` and `.max()`: they apply to the normalised value. */
export const textSchema = z.string().normalize("NFC").trim();

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const languageSchema = z.enum(["en", "de", "fr"]);

export type Language = z.output<typeof languageSchema>;
