import { type Context, use } from "react";

export function useRequiredContext<Value>(
    context: Context<null | Value>,
    providerName: string,
): Value {
    const value = use(context);
    if (value === null) {
        throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
}
