import { SignInScreen } from "./SignInScreen";

export const authScreens = {
    SignIn: { linking: "sign-in", screen: SignInScreen },
};
