import type { MailMessage } from "@kontor/client/api";
import type { ReactNode } from "react";

import {
    buildMailPage,
    parseMailtoUrl,
    parsePageMessage,
    useInlineImageUris,
} from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Platform, View } from "react-native";

import { Banner, useConfirmLink, useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { themeColors, useTheme } from "../../../theme";
import { useOpenFile } from "../../viewer";

const INITIAL_HEIGHT = 120;
/** A taller page scrolls inside its view, which bounds the memory of the view's surface. */
const MAX_HEIGHT = 20_000;

interface MailBodyProps {
    /** Appears once the body's height is known, so that it does not move during a tap. */
    footer: ReactNode;
    mail: MailMessage;
}

export function MailBody({ footer, mail }: MailBodyProps): ReactNode {
    const { t } = useTranslation("mail");
    const { WebView } = usePlatform();
    const { scheme } = useTheme();
    const { showError } = useToast();
    const openFile = useOpenFile();
    const openLink = useOpenLink(mail);
    const [measuredHeight, setMeasuredHeight] = useState<number>();
    const height = measuredHeight ?? INITIAL_HEIGHT;
    const [loadsRemoteImages, setLoadsRemoteImages] = useState(false);
    const inlineImageUris = useInlineImageUris(mail.inlineImages);
    const html = useMemo(
        () =>
            buildMailPage({
                bodyHtml: mail.bodyHtml,
                // Android's WebView applies the system's text size by itself.
                fontScale: Platform.OS === "ios" ? PixelRatio.getFontScale() : 1,
                inlineImageUris,
                loadsRemoteImages,
                palettes: themeColors,
                quoteLabel: t("quotedText"),
                scheme,
            }),
        [inlineImageUris, loadsRemoteImages, mail.bodyHtml, scheme, t],
    );

    function handleMessage(text: string): void {
        const message = parsePageMessage(text);
        if (message?.type === "height") {
            setMeasuredHeight(message.height + 1);
        } else if (message?.type === "link") {
            openLink(message.url).catch(showError);
        } else if (message?.type === "image") {
            const file = mail.inlineImages[message.index];
            if (file) openFile({ file });
        }
    }

    return (
        <>
            {mail.hasRemoteImages && !loadsRemoteImages && (
                <Banner
                    action={{ label: t("show"), onPress: () => setLoadsRemoteImages(true) }}
                    className="rounded-input border border-border px-3"
                    icon="eye-off-outline"
                    message={t("remoteImages")}
                    tone="muted"
                />
            )}
            <View className="mt-1" style={{ height: Math.min(height, MAX_HEIGHT) }}>
                <WebView
                    html={html}
                    isScrollEnabled={height > MAX_HEIGHT}
                    label={t("field.body")}
                    // A crashed page reports no height, which must not hide `footer`.
                    onCrash={() => setMeasuredHeight(height)}
                    onMessage={handleMessage}
                />
            </View>
            {measuredHeight !== undefined && footer}
        </>
    );
}

function useOpenLink({ folder, origin }: MailMessage): (url: string) => Promise<void> {
    const { links } = usePlatform();
    const navigation = useNavigation();
    const confirmLink = useConfirmLink();
    return async (url) => {
        const fields = parseMailtoUrl(url);
        if (fields) navigation.navigate("ComposeMail", fields);
        else if (folder === "junk" || origin === "forged") await confirmLink(url);
        else await links.openUrl(url);
    };
}
