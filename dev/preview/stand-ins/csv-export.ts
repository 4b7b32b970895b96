import type { AppPlatform } from "@kontor/mobile/src/platform";

/** Downloads the file that a phone would hand to its share sheet. */
export const csvExport: AppPlatform["csvExport"] = {
    shareFile(fileName, csv) {
        const link = document.createElement("a");
        link.download = fileName;
        link.href = URL.createObjectURL(new Blob([csv], { type: "text/csv" }));
        link.click();
        URL.revokeObjectURL(link.href);
        return Promise.resolve();
    },
};
