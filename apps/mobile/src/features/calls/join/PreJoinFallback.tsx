import type { ReactNode } from "react";

import { getErrorCode } from "@kontor/client/api";
import { View } from "react-native";

import { BarHeader, Spinner } from "../../../components";
import { CallRefusal } from "../CallRefusal";
import { DarkScreen } from "../DarkScreen";

interface PreJoinFallbackProps {
    query: { error: Error | null; refetch: () => unknown };
}

/** Shown until the call's details have loaded. */
export function PreJoinFallback({ query }: PreJoinFallbackProps): ReactNode {
    return (
        <DarkScreen>
            <BarHeader backKind="close" />
            {query.error ? (
                <CallRefusal code={getErrorCode(query.error)} onRetry={query.refetch} />
            ) : (
                <View className="m-4 mb-44 flex-1 justify-center rounded-row border border-border bg-surface">
                    <Spinner />
                </View>
            )}
        </DarkScreen>
    );
}
