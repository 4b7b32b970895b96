import type { TFunction } from "i18next";
import type { z } from "zod";

import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

/** A form that `schema` validates, with translated messages for the rules that set none. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
    schema: z.ZodType<Output, Input>,
    defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
    const { t } = useTranslation();
    return useForm<Input, unknown, Output>({
        defaultValues,
        resolver: zodResolver(schema, { error: (issue) => translateIssue(issue, t) }),
    });
}

function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
    if (issue.input === "" || issue.input === undefined) {
        return t("validation.required");
    }
    if (issue.code === "too_small" && issue.origin === "string") {
        return t("validation.minLength", { limit: Number(issue.minimum) });
    }
    if (issue.code === "too_big" && issue.origin === "string") {
        return t("validation.maxLength", { limit: Number(issue.maximum) });
    }
    if (issue.code === "invalid_format" && issue.format === "email") {
        return t("validation.email");
    }
    if (issue.code === "invalid_format" && issue.format === "url") {
        return t("validation.url");
    }
    return t("validation.invalid");
}
