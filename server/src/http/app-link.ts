import type { Config } from "../config.ts";
import type { AppLinkText } from "./app-link-page.ts";
import type { Route } from "./route.ts";

import { z } from "zod";

import { languageSchema } from "../api/schemas.ts";
import { generateToken } from "../crypto/tokens.ts";
import { renderAppLinkPage } from "./app-link-page.ts";
import { definePublicRoute } from "./route.ts";

interface AppLinkDescription {
    operationId: string;
    /** One segment with its leading slash, such as `/invite`. */
    path: string;
    title: AppLinkText;
}

/** The token is the URL fragment, which browsers send to no server or proxy log. */
export function createAppLink(config: Config, path: string, token: string): string {
    return `${config.PUBLIC_URL}${path}#${token}`;
}

/** Serves the page behind `createAppLink`. It opens `kontor:/<path>?server=<url>&token=<token>`. */
export function defineAppLinkRoute(
    config: Config,
    { operationId, path, title }: AppLinkDescription,
): Route {
    const appUrl = `kontor:/${path}?server=${encodeURIComponent(config.PUBLIC_URL)}&token=`;
    return definePublicRoute({
        operationId,
        method: "get",
        path,
        summary: "Get the page that opens a link in the app",
        input: {},
        output: z.void(),
        produces: "text/html",
        handle({ request, response }) {
            const language = languageSchema
                .catch("en")
                .parse(request.acceptsLanguages(languageSchema.options));
            const nonce = generateToken();
            response
                .set(
                    "Content-Security-Policy",
                    `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; frame-ancestors 'none'`,
                )
                .send(
                    renderAppLinkPage({
                        appUrl,
                        downloadUrl: config.APP_DOWNLOAD_URL,
                        language,
                        nonce,
                        title,
                    }),
                );
            return Promise.resolve();
        },
    });
}
