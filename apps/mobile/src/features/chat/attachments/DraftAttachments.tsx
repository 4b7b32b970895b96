import type { MessageAttachment } from "@kontor/client/api";

import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { AttachmentCard } from "../../files";
import { ThumbnailImage } from "./ThumbnailImage";

interface DraftAttachmentsProps {
    attachments: MessageAttachment[];
    onChange: (attachments: MessageAttachment[]) => void;
}

/** The files that the next message will carry. */
export function DraftAttachments({ attachments, onChange }: DraftAttachmentsProps): ReactNode {
    const scrollRef = useRef<ScrollView>(null);
    if (attachments.length === 0) return null;
    return (
        <View>
            <ScrollView
                contentContainerClassName="gap-2 px-3 pt-2"
                horizontal
                keyboardShouldPersistTaps="always"
                onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
                ref={scrollRef}
                showsHorizontalScrollIndicator={false}
            >
                {attachments.map((attachment) => (
                    <View className="w-60" key={attachment.id}>
                        <AttachmentCard
                            file={attachment}
                            leading={
                                attachment.thumbnail && (
                                    <ThumbnailImage
                                        style={{ height: 40, width: 40 }}
                                        thumbnail={attachment.thumbnail}
                                    />
                                )
                            }
                            onRemove={() =>
                                onChange(attachments.filter(({ id }) => id !== attachment.id))
                            }
                        />
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}
