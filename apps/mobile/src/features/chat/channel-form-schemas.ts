import { CreateChannelBody, RenameChannelBody } from "@kontor/client/schemas";
import { z } from "zod";

/** The screens add the "#" themselves, so a typed one is not part of the name. */
const nameSchema = z
    .string()
    .transform((name) => name.trim().replace(/^#\s*/, ""))
    .pipe(CreateChannelBody.shape.name);

export const newChannelSchema = CreateChannelBody.extend({ name: nameSchema });
export const renameChannelSchema = RenameChannelBody.extend({ name: nameSchema });
