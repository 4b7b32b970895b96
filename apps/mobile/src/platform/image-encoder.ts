import type { ImageEncoder } from "@kontor/client/platform";

import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;

/** Both systems encode the decoded bitmap, which has no metadata. */
export const imageEncoder: ImageEncoder = {
    async encodeImage(uri, { format, maxEdge }) {
        const context = ImageManipulator.manipulate(uri);
        const original = await context.renderAsync();
        if (Math.max(original.width, original.height) > maxEdge) {
            context.resize(
                original.width > original.height ? { width: maxEdge } : { height: maxEdge },
            );
        }
        const image = await context.renderAsync();
        try {
            return await image.saveAsync({
                compress: JPEG_QUALITY,
                format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
            });
        } finally {
            // Several photos can exhaust native memory before the garbage collector runs.
            for (const sharedObject of [image, original, context]) {
                sharedObject.release();
            }
        }
    },
};
