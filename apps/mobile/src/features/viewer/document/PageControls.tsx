import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text, useBottomInset } from "../../../components";

const MIN_SCALE = 1;
const MAX_SCALE = 3;
const SCALE_STEP = 0.5;

interface PageControlsProps {
    onZoom: (scale: number) => void;
    pageCount: number;
    pageNumber: number;
}

/** The page indicator. Its buttons are the one-finger alternative to the WebView's pinch zoom. */
export function PageControls({ onZoom, pageCount, pageNumber }: PageControlsProps): ReactNode {
    const { t } = useTranslation("viewer");
    const bottomInset = useBottomInset();
    const [scale, setScale] = useState(MIN_SCALE);

    function changeScale(step: number): void {
        setScale(scale + step);
        onZoom(scale + step);
    }

    return (
        <View
            className="absolute flex-row items-center self-center rounded-full border border-border-strong bg-surface"
            style={{ bottom: bottomInset + 12 }}
        >
            <IconButton
                icon="remove"
                iconSize={18}
                isDisabled={scale <= MIN_SCALE}
                label={t("zoomOut")}
                onPress={() => changeScale(-SCALE_STEP)}
            />
            <Text
                className="font-semibold"
                style={{ fontVariant: ["tabular-nums"] }}
                tone="primary"
                variant="caption"
            >
                {t("pagePosition", { pageCount, pageNumber })}
            </Text>
            <IconButton
                icon="add"
                iconSize={18}
                isDisabled={scale >= MAX_SCALE}
                label={t("zoomIn")}
                onPress={() => changeScale(SCALE_STEP)}
            />
        </View>
    );
}
