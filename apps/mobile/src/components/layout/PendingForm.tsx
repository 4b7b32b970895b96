import type { ComponentProps, ReactNode } from "react";

import { QueryFallback } from "../states/QueryFallback";
import { FormHeader } from "./FormScreen";
import { Screen } from "./Screen";

interface PendingFormProps extends ComponentProps<typeof QueryFallback> {
    title: string;
}

/** Stands in for a form until `query` has loaded its initial values. */
export function PendingForm({ query, title }: PendingFormProps): ReactNode {
    return (
        <Screen>
            <FormHeader title={title} />
            <QueryFallback query={query} skeleton="details" />
        </Screen>
    );
}
