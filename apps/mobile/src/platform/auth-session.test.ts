import { createHash, randomFillSync } from "node:crypto";

import { digestStringAsync, getRandomValues } from "expo-crypto";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";

import { createAuthSession } from "./auth-session";

jest.mock("expo-crypto", () => ({
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    digestStringAsync: jest.fn(),
    getRandomValues: jest.fn(),
}));
jest.mock("expo-web-browser");

const REDIRECT_URI = "kontor://sso-callback";

function runAuthorization(browserResult: Awaited<ReturnType<typeof openAuthSessionAsync>>) {
    jest.mocked(getRandomValues).mockImplementation((bytes) => randomFillSync(bytes));
    jest.mocked(digestStringAsync).mockImplementation((_algorithm, text) =>
        Promise.resolve(createHash("sha256").update(text).digest("base64")),
    );
    jest.mocked(openAuthSessionAsync).mockResolvedValue(browserResult);
    return createAuthSession(REDIRECT_URI).authorize({
        authorizationEndpoint: "https://login.example/auth",
        clientId: "kontor",
        parameters: { nonce: "nonce", prompt: "login", scope: "openid email" },
        state: "state",
    });
}

test("opens the server's request with the challenge of the returned verifier", async () => {
    const result = await runAuthorization({
        type: "success",
        url: `${REDIRECT_URI}?code=a&state=state`,
    });

    const url = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0] ?? "");
    expect(Object.fromEntries(url.searchParams)).toEqual({
        client_id: "kontor",
        code_challenge: createHash("sha256")
            .update(result?.codeVerifier ?? "")
            .digest("base64url"),
        code_challenge_method: "S256",
        nonce: "nonce",
        prompt: "login",
        redirect_uri: REDIRECT_URI,
        response_type: "code",
        scope: "openid email",
        state: "state",
    });
});

test.each(["code=a", "error=access_denied"])("returns a callback with %s", async (query) => {
    const url = `${REDIRECT_URI}?${query}&state=state`;

    expect(await runAuthorization({ type: "success", url })).toMatchObject({ callbackUrl: url });
});

test("returns null when the member closes the browser", async () => {
    expect(await runAuthorization({ type: WebBrowserResultType.CANCEL })).toBeNull();
});
