import type { AxiosInstance } from "axios";

import type { Credentials } from "./credentials";

import axios, { isAxiosError } from "axios";

import { convertAxiosError, getErrorCode } from "./api-error";
import { getEndpoints } from "./generated/endpoints";

const REQUEST_TIMEOUT_MS = 20_000;

/** One function per operation of the OpenAPI file. Each rejects with an `ApiError`. */
export type Api = ReturnType<typeof getEndpoints>;

/** For the operations that need no session. */
export function createPublicApi(serverUrl: string): Api {
    return getEndpoints(addErrorConversion(createAxiosInstance(serverUrl)));
}

/** Sends the access token, and repeats a request once with a new token if it has expired. */
export function createSessionApi(serverUrl: string, credentials: Credentials): Api {
    const instance = createAxiosInstance(serverUrl);
    const retryInstance = createAxiosInstance(serverUrl);
    const getAuthorization = () => `Bearer ${credentials.getAccessToken()}`;

    for (const { interceptors } of [instance, retryInstance]) {
        interceptors.request.use((config) => {
            config.headers.setAuthorization(getAuthorization());
            return config;
        });
    }
    instance.interceptors.response.use(undefined, async (error: unknown) => {
        const isTokenExpired = getErrorCode(convertAxiosError(error)) === "token_expired";
        if (!isTokenExpired || !isAxiosError(error) || !error.config) throw error;
        if (error.config.headers.Authorization === getAuthorization()) await credentials.refresh();
        return retryInstance.request(error.config);
    });
    addErrorConversion(instance).interceptors.response.use(undefined, (error: unknown) => {
        credentials.reportErrorCode(getErrorCode(error));
        throw error;
    });
    return getEndpoints(instance);
}

function createAxiosInstance(serverUrl: string): AxiosInstance {
    return axios.create({
        baseURL: serverUrl,
        timeout: REQUEST_TIMEOUT_MS,
        // OpenAPI's default array style: `id=1&id=2`.
        paramsSerializer: { indexes: null },
    });
}

function addErrorConversion(instance: AxiosInstance): AxiosInstance {
    instance.interceptors.response.use(undefined, (error: unknown) => {
        throw convertAxiosError(error);
    });
    return instance;
}
