import { getErrorCode } from "@kontor/client/api";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns a function that translates a thrown value. An `ErrorCode` without a text is a type error. */
export function useErrorText(): (error: unknown) => string {
    const { t } = useTranslation("errors");
    return useCallback((error) => t(getErrorCode(error)), [t]);
}
