export { type AppLink, parseAppLink } from "./app-link";
export { requestAuthorization } from "./authorization";
export {
    acceptanceFormSchema,
    emailFormSchema,
    passwordFormSchema,
    profileFormSchema,
    resetFormSchema,
} from "./form-schemas";
export { joinOrg, previewInvitation, resetPassword, selectServer } from "./sign-in-flows";
