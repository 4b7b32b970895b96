import { modalScreenOptions } from "../../components";
import { AcceptInvitationScreen } from "./AcceptInvitationScreen";
import { ChangeServerScreen } from "./ChangeServerScreen";
import { PasswordScreen } from "./PasswordScreen";
import { PasteInvitationScreen } from "./PasteInvitationScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SsoSignInScreen } from "./SsoSignIn";

export { formatServerUrl } from "./format-server-url";
export { NameField } from "./NameField";
export { PasswordField } from "./PasswordField";
export { PasteLinkForm } from "./PasteLinkForm";
export { ServerConfirmation } from "./ServerConfirmation";

export const authScreens = {
    SignIn: { linking: "sign-in", screen: SignInScreen },
    Password: { screen: PasswordScreen },
    SsoSignIn: { screen: SsoSignInScreen },
    ResetPassword: { screen: ResetPasswordScreen },
    ChangeServer: { options: modalScreenOptions, screen: ChangeServerScreen },
    PasteInvitation: { screen: PasteInvitationScreen },
    AcceptInvitation: { linking: "invite", screen: AcceptInvitationScreen },
};
