import { z } from "zod";

/** Lower case, because ids are compared as strings and authenticate ciphertexts. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({ offset: true });

/** Text that a member typed. Chain `.min()` and `.max()`: they apply to the normalised value. */
export const textSchema = z.string().normalize("NFC").trim();
