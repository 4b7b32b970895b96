import { type DriveLocation, useDriveItem } from "@kontor/client/drive";
import { Fragment, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { Icon, Text } from "../../../components";

interface BreadcrumbsProps {
    location: DriveLocation;
    onOpen: (location: DriveLocation) => void;
}

/** Renders nothing at the top level. */
export function Breadcrumbs({ location: { folderId, view }, onOpen }: BreadcrumbsProps): ReactNode {
    const { t } = useTranslation("drive");
    const scrollRef = useRef<ScrollView>(null);
    const details = useDriveItem(folderId).data;
    if (folderId === null) return null;

    const ancestors = [{ id: null, name: t(`view.${view}`) }, ...(details?.ancestors ?? [])];
    return (
        <View aria-label={t("path")} className="-my-1.5" role="navigation">
            <ScrollView
                contentContainerClassName="items-center gap-1.5 px-4"
                horizontal
                onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
                ref={scrollRef}
                showsHorizontalScrollIndicator={false}
            >
                {ancestors.map(({ id, name }) => (
                    <Fragment key={id}>
                        <Pressable
                            className="min-h-11 min-w-11 max-w-40 justify-center active:opacity-60"
                            onPress={() => onOpen({ folderId: id, view })}
                            role="button"
                        >
                            <Text numberOfLines={1} variant="caption">
                                {name}
                            </Text>
                        </Pressable>
                        {details && <Icon name="chevron-forward" size={13} tone="muted" />}
                    </Fragment>
                ))}
                <Text
                    className="max-w-60 font-semibold"
                    numberOfLines={1}
                    tone="primary"
                    variant="caption"
                >
                    {details?.item.name}
                </Text>
            </ScrollView>
        </View>
    );
}
