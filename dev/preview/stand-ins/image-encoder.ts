import type { ImageEncoder } from "@kontor/client/platform";

export const imageEncoder: ImageEncoder = {
    async encodeImage(uri, { format, maxEdge }) {
        const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
        const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
        const width = Math.ceil(bitmap.width * scale);
        const height = Math.ceil(bitmap.height * scale);
        const canvas = new OffscreenCanvas(width, height);
        const scaledBitmap = await createImageBitmap(bitmap, {
            resizeHeight: height,
            resizeQuality: "high",
            resizeWidth: width,
        });
        canvas.getContext("2d")?.drawImage(scaledBitmap, 0, 0);
        const content = await canvas.convertToBlob({ type: `image/${format}` });
        return { height, uri: URL.createObjectURL(content), width };
    },
};
