import type { ComponentProps, ReactNode } from "react";

import { QueryFallback } from "../states/QueryFallback";
import { FormHeader } from "./FormScreen";
import { Screen } from "./Screen";

interface PendingFormProps extends ComponentProps<typeof QueryFallback> {
    /** A placeholder for content above the fields, shown only while `query` is loading. */
    children?: ReactNode;
    title: string;
}

/** Stands in for a form until `query` has loaded its initial values. */
export function PendingForm({ children, query, title }: PendingFormProps): ReactNode {
    return (
        <Screen>
            <FormHeader title={title} />
            {!query?.error && children}
            <QueryFallback query={query} skeleton="form" />
        </Screen>
    );
}
