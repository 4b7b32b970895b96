import { fillField, pressButton } from "./interactions";

export async function submitCredentials(email: string, password: string): Promise<void> {
    await fillField("Work e-mail", email);
    await pressButton("Continue");
    await fillField("Password", password);
    await pressButton("Sign in");
}
