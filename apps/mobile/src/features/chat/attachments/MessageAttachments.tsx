import type { MessageAttachment } from "@kontor/client/api";
import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTransfer } from "@kontor/client/files";
import { Pressable, View } from "react-native";

import { AttachmentCard, UploadProgress } from "../../files";
import { useOpenFile } from "../../viewer";
import { ThumbnailImage } from "./ThumbnailImage";

const MAX_IMAGE_WIDTH = 280;
const MAX_IMAGE_HEIGHT = 240;
const TILE_SIZE = 120;
const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 2.5;

interface AttachmentViewProps {
    attachment: MessageAttachment;
    /** Several images appear as square tiles. */
    isTile: boolean;
    onLongPress?: () => void;
    onPress: () => void;
}

export function MessageAttachments({
    message: { attachments, senderId },
    onLongPress,
}: {
    message: ChatMessage;
    onLongPress?: () => void;
}): ReactNode {
    const openFile = useOpenFile();
    const imageCount = attachments.filter(({ thumbnail }) => thumbnail).length;
    return (
        <View className="my-1 flex-row flex-wrap gap-1.5">
            {attachments.map((attachment, index) => (
                <AttachmentView
                    attachment={attachment}
                    isTile={imageCount > 1}
                    key={index}
                    onLongPress={onLongPress}
                    onPress={() => openFile({ file: attachment, ownerId: senderId })}
                />
            ))}
        </View>
    );
}

function AttachmentView({ attachment, isTile, ...handlers }: AttachmentViewProps): ReactNode {
    const isUploading = useTransfer(attachment.id) !== undefined;
    const { name, thumbnail } = attachment;
    if (thumbnail === null) {
        return (
            <View className="w-full">
                <AttachmentCard file={attachment} {...handlers} />
            </View>
        );
    }
    const aspectRatio = isTile
        ? 1
        : Math.min(
              Math.max(thumbnail.width / thumbnail.height, MIN_ASPECT_RATIO),
              MAX_ASPECT_RATIO,
          );
    const width = isTile ? TILE_SIZE : Math.min(MAX_IMAGE_WIDTH, MAX_IMAGE_HEIGHT * aspectRatio);
    return (
        <Pressable
            aria-label={name}
            className="max-w-full active:opacity-60"
            role="button"
            style={{ width }}
            {...handlers}
        >
            <ThumbnailImage style={{ aspectRatio }} thumbnail={thumbnail} />
            {isUploading && <UploadProgress file={attachment} />}
        </Pressable>
    );
}
