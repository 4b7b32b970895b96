import type { CsvExport } from "./app-platform";

import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export function getCsvExportDirectory(): Directory {
    return new Directory(Paths.cache, "csv-exports");
}

export function createCsvExport(): CsvExport {
    const directory = getCsvExportDirectory();
    // The receiving app can still be reading after the share sheet closes, so exported files are
    // deleted at the next launch, or by `fileSystem.erase`.
    if (directory.exists) {
        directory.delete();
    }
    return {
        async shareFile(fileName, csv) {
            directory.create({ idempotent: true });
            const file = new File(directory, fileName);
            file.create({ overwrite: true });
            file.write(csv);
            await shareAsync(file.uri, {
                mimeType: "text/csv",
                UTI: "public.comma-separated-values-text",
            });
        },
    };
}
