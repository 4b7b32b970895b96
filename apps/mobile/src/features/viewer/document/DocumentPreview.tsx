import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Banner, FilterChips, Spinner, useBottomInset } from "../../../components";
import { usePlatform } from "../../../platform";
import { useTheme } from "../../../theme";
import { PageControls } from "./PageControls";
import { PasswordForm } from "./PasswordForm";
import { useViewerPage, type ViewerPageOptions } from "./use-viewer-page";

export function DocumentPreview(props: ViewerPageOptions): ReactNode {
    const { file, format } = props;
    const { t } = useTranslation("viewer");
    const { WebView } = usePlatform();
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const bottomInset = useBottomInset();
    const { handleMessage, html, sendMessage, state, webViewRef } = useViewerPage(props);
    const { hasFailedPage, isTruncated, position, sheets, status, wrongPasswordCount } = state;
    const hasSheetTabs = sheets !== null && format === "workbook";
    const isSimplified = format === "odp" || format === "odt" || format === "workbook";

    useEffect(() => {
        if (status !== "starting") {
            const cssVariables = {
                "--background": colors.background,
                "--border": colors.border,
                "--bottom-inset": `${hasSheetTabs ? 0 : bottomInset}px`,
                "--font-scale": String(fontScale),
                "--surface": colors.surfaceElevated,
                "--text": colors.textBody,
                "--text-muted": colors.textMuted,
            };
            sendMessage({ type: "theme", cssVariables });
        }
    }, [bottomInset, colors, fontScale, hasSheetTabs, sendMessage, status]);

    return (
        <View className="flex-1">
            {isSimplified && (
                <Banner
                    className="border-b border-border"
                    icon="information-circle-outline"
                    tone="muted"
                    message={t(`simplified.${format}`)}
                />
            )}
            {isTruncated && (
                <Banner
                    className="border-b border-border"
                    icon="information-circle-outline"
                    tone="muted"
                    message={t("truncated")}
                />
            )}
            {hasFailedPage && (
                <Banner
                    className="border-b border-border"
                    icon="alert-circle-outline"
                    message={t("damagedPages")}
                />
            )}
            <View className="flex-1 bg-surface-elevated">
                {html !== null && (
                    <WebView
                        hasFixedTextSize
                        html={html}
                        label={file.name}
                        onCrash={() => props.onFailure("outOfMemory")}
                        onMessage={handleMessage}
                        ref={webViewRef}
                    />
                )}
                {position && (
                    <PageControls
                        onZoom={(scale) => sendMessage({ type: "zoom", scale })}
                        pageCount={position.pageCount}
                        pageNumber={position.pageNumber}
                    />
                )}
            </View>
            {hasSheetTabs && (
                <View
                    className="border-t border-border bg-surface"
                    style={{ paddingBottom: bottomInset }}
                >
                    <FilterChips
                        onChange={(sheetName) => sendMessage({ type: "selectSheet", sheetName })}
                        options={sheets.names.map((name) => ({ label: name, value: name }))}
                        value={sheets.selectedName}
                    />
                </View>
            )}
            {status !== "rendered" && (
                <View className="absolute inset-0 justify-center bg-background">
                    {status === "locked" ? (
                        <PasswordForm
                            onSubmit={(password) => sendMessage({ type: "password", password })}
                            wrongPasswordCount={wrongPasswordCount}
                        />
                    ) : (
                        <Spinner />
                    )}
                </View>
            )}
        </View>
    );
}
