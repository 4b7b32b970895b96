import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

interface PagerProps {
    onPageChange: (pageIndex: number) => void;
    pageCount: number;
    pageIndex: number;
    renderPage: (pageIndex: number) => ReactNode;
}

/** Renders the current page and its neighbours. Pressing the dots is the alternative to a swipe. */
export function Pager({ onPageChange, pageCount, pageIndex, renderPage }: PagerProps): ReactNode {
    const { t } = useTranslation("calls");
    const scrollRef = useRef<ScrollView>(null);
    const [size, setSize] = useState<{ height: number; width: number }>();
    const indexes = Array.from({ length: pageCount }, (_, index) => index);
    const pageWidth = Math.max(1, size?.width ?? 0);

    function scrollToPage(index: number): void {
        scrollRef.current?.scrollTo({ animated: false, x: index * pageWidth });
    }

    const restorePage = useEffectEvent(() => scrollToPage(pageIndex));
    useEffect(() => restorePage(), [pageWidth]);

    return (
        <View className="flex-1">
            <ScrollView
                horizontal
                onLayout={({ nativeEvent: { layout } }) =>
                    setSize({ height: layout.height, width: layout.width })
                }
                onScroll={({ nativeEvent }) =>
                    onPageChange(Math.round(nativeEvent.contentOffset.x / pageWidth))
                }
                pagingEnabled
                ref={scrollRef}
                scrollEnabled={pageCount > 1}
                scrollEventThrottle={50}
                showsHorizontalScrollIndicator={false}
            >
                {indexes.map((index) => (
                    <View aria-hidden={index !== pageIndex} key={index} style={size}>
                        {Math.abs(index - pageIndex) <= 1 && renderPage(index)}
                    </View>
                ))}
            </ScrollView>
            {pageCount > 1 && (
                <Pressable
                    aria-label={t("nextPage", { page: pageIndex + 1, pageCount })}
                    className="-mb-2 -mt-3 h-11 min-w-24 flex-row items-center justify-center gap-1.5 self-center pt-1 active:opacity-60"
                    onPress={() => scrollToPage((pageIndex + 1) % pageCount)}
                    role="button"
                >
                    {indexes.map((index) => (
                        <View
                            className={`h-1.5 w-1.5 rounded-full ${index === pageIndex ? "bg-primary" : "bg-border-strong"}`}
                            key={index}
                        />
                    ))}
                </Pressable>
            )}
        </View>
    );
}
