import type { PreviewFailure, PreviewProps } from "./preview-props";

import { type ReactNode, useState } from "react";

import { useActiveCall } from "../calls";
import { DocumentPreview } from "./document/DocumentPreview";
import { AudioPreview } from "./media/AudioPreview";
import { ImagePreview } from "./media/ImagePreview";
import { VideoPreview } from "./media/VideoPreview";
import { getPreviewFormat } from "./preview-format";
import { DuringCallState, LoadFailureState, NoPreviewState, UnsupportedState } from "./states";

interface FilePreviewProps extends Omit<PreviewProps, "onFailure"> {
    onOpenWith: () => Promise<void>;
}

export function FilePreview({ file, onOpenWith, uri }: FilePreviewProps): ReactNode {
    const [failure, setFailure] = useState<null | PreviewFailure>(null);
    const { call } = useActiveCall();
    const format = getPreviewFormat(file);
    const props = { file, onFailure: setFailure, uri };

    if (file.sizeBytes === 0) {
        return <NoPreviewState onOpenWith={onOpenWith} reason="empty" />;
    }
    if (failure === "unreadable") {
        return <LoadFailureState errorCode="unexpected_error" onRetry={() => setFailure(null)} />;
    }
    if (failure) {
        return <NoPreviewState onOpenWith={onOpenWith} reason={failure} />;
    }
    // On iOS, a player changes the audio session's category, which silences the call's microphone.
    if (call && (format === "audio" || format === "video")) {
        return <DuringCallState />;
    }
    switch (format) {
        case "audio":
            return <AudioPreview {...props} />;
        case "image":
            return <ImagePreview {...props} />;
        case "unsupported":
            return <UnsupportedState onOpenWith={onOpenWith} />;
        case "video":
            return <VideoPreview {...props} />;
        default:
            return <DocumentPreview file={file} format={format} onFailure={setFailure} />;
    }
}
