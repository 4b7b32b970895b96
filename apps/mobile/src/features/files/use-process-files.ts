import { useTranslation } from "react-i18next";

import { useToast } from "../../components";
import { useErrorText } from "../../i18n";

type ProcessFiles = <Source extends { name: string }, Result>(
    sources: Source[],
    processFile: (source: Source) => Promise<Result>,
) => Promise<Result[]>;

/** Processes files one at a time. A refused file is named in a toast and does not stop the others. */
export function useProcessFiles(): ProcessFiles {
    const { t } = useTranslation("files");
    const { showToast } = useToast();
    const getErrorText = useErrorText();

    return async (sources, processFile) => {
        const results = [];
        const refusals: string[] = [];
        for (const source of sources) {
            try {
                results.push(await processFile(source));
            } catch (error) {
                refusals.push(t("refused", { name: source.name, reason: getErrorText(error) }));
            }
        }
        if (refusals.length > 0) {
            showToast(refusals.join("\n"));
        }
        return results;
    };
}
