import type { ReactNode } from "react";

import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../components";
import { usePlatform } from "../platform";
import { useHideSplashScreen } from "./use-hide-splash-screen";

/** A restart remounts only `children`: the client, its session and its outbox keep running. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
    const { logger } = usePlatform();
    return (
        <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => {
                logger.error("Rendering failed", error);
            }}
        >
            {children}
        </ErrorBoundary>
    );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
    const { t } = useTranslation();
    useHideSplashScreen();
    return (
        <Screen>
            <EmptyState
                action={{ label: t("crash.restart"), onPress: resetErrorBoundary }}
                icon="refresh-outline"
                message={t("crash.message")}
                title={t("crash.title")}
            />
        </Screen>
    );
}
