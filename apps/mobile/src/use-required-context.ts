import { type Context, use } from "react";

export function useRequiredContext<Value>(
    context: Context<Value>,
    providerName: string,
): NonNullable<Value> {
    const value = use(context);
    if (value === null || value === undefined) {
        throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
}
