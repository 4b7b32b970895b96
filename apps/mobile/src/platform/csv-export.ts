import type { CsvExport } from "./app-platform";

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CSV_EXPORT_DIRECTORY_NAME } from "./temporary-files";

export const csvExport: CsvExport = {
    async shareFile(fileName, csv) {
        const file = new File(Paths.cache, CSV_EXPORT_DIRECTORY_NAME, fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(csv);
        await shareAsync(file.uri, {
            mimeType: "text/csv",
            UTI: "public.comma-separated-values-text",
        });
    },
};
