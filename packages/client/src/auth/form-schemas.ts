// OpenAPI cannot express trimming, so these schemas add it in front of the generated rules.
import { z } from "zod";

import {
    AcceptInvitationBody,
    DiscoverOrgBody,
    ResetPasswordBody,
    SignInBody,
    UpdateProfileBody,
} from "../schemas";

export const emailFormSchema = z.object({
    email: z.string().trim().toLowerCase().pipe(DiscoverOrgBody.shape.email),
});

export const passwordFormSchema = SignInBody.pick({ password: true });

export const resetFormSchema = ResetPasswordBody.omit({ email: true });

export const profileFormSchema = z.object({
    displayName: z.string().normalize("NFC").trim().pipe(UpdateProfileBody.shape.displayName),
});

export const acceptanceFormSchema = profileFormSchema.extend({
    password: AcceptInvitationBody.shape.password,
});
