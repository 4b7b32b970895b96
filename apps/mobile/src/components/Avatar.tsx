import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { getAvatarColor } from "../theme";
import { Span } from "./Text";

interface AvatarProps {
    /** Determines the colour: a user id, or the address of an outside sender. */
    id: string;
    isOnline?: boolean;
    name: string;
    size?: number;
}

interface AvatarStackProps {
    maxCount?: number;
    people: readonly { displayName: string; id: string }[];
    /** With more people than `maxCount`, the last circle shows "+N" instead of a person. */
    showsOverflowCount?: boolean;
    size?: number;
}

/** Renders the photo that covers the initials of the avatar `id`. */
export const AvatarPhotoContext = createContext<(id: string) => ReactNode>(() => null);

export function Avatar({ id, isOnline = false, name, size = 40 }: AvatarProps): ReactNode {
    const { t } = useTranslation();
    const renderPhoto = use(AvatarPhotoContext);
    return (
        <View
            className="items-center justify-center rounded-full"
            style={{ backgroundColor: getAvatarColor(id), height: size, width: size }}
        >
            <Span
                allowFontScaling={false}
                aria-hidden
                className="font-bold"
                style={{ fontSize: Math.round(size * 0.37) }}
                tone="onAccent"
            >
                {getInitials(name)}
            </Span>
            {renderPhoto(id)}
            {isOnline && (
                <View
                    accessible
                    aria-label={t("online")}
                    className="absolute -bottom-px -right-px h-3.5 w-3.5 rounded-full border-2 border-surface bg-online"
                    role="img"
                />
            )}
        </View>
    );
}

export function AvatarStack({
    maxCount = 4,
    people,
    showsOverflowCount = false,
    size = 24,
}: AvatarStackProps): ReactNode {
    const hasOverflow = showsOverflowCount && people.length > maxCount;
    const avatarCount = hasOverflow ? maxCount - 1 : maxCount;
    return (
        <View className="flex-row">
            {people.slice(0, avatarCount).map((person, index) => (
                <View
                    className={twMerge(
                        "rounded-full border border-surface",
                        index > 0 && "-ml-1.5",
                    )}
                    key={person.id}
                >
                    <Avatar id={person.id} name={person.displayName} size={size} />
                </View>
            ))}
            {hasOverflow && (
                <View className="-ml-1.5 rounded-full border border-surface">
                    <View
                        className="items-center justify-center rounded-full bg-border px-1"
                        style={{ height: size, minWidth: size }}
                    >
                        <Span
                            allowFontScaling={false}
                            className="font-bold"
                            style={{ fontSize: Math.round(size * 0.45) }}
                            tone="primary"
                        >
                            +{people.length - avatarCount}
                        </Span>
                    </View>
                </View>
            )}
        </View>
    );
}

function getInitials(name: string): string {
    const [first = "", ...others] = name
        .normalize("NFC")
        // Skips a title such as "Dr.", but not an initial.
        .replace(/^(?:\p{L}{2,}\.\s+)+/u, "")
        .split(/\s+/)
        .flatMap((word) => /^[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
    return (first + (others.at(-1) ?? "")).toUpperCase();
}
