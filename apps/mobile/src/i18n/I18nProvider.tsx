import { createContext, type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { useRequiredContext } from "../use-required-context";
import { createI18n } from "./create-i18n";
import { createFormats, type Formats } from "./formats";

const FormatsContext = createContext<Formats | null>(null);

export function I18nProvider({
    children,
    locale,
}: {
    children: ReactNode;
    locale: string;
}): ReactNode {
    const i18n = useMemo(() => createI18n(locale), [locale]);
    const formats = useMemo(() => createFormats(locale, i18n.t), [i18n, locale]);
    return (
        <I18nextProvider i18n={i18n}>
            <FormatsContext value={formats}>{children}</FormatsContext>
        </I18nextProvider>
    );
}

export function useFormats(): Formats {
    return useRequiredContext(FormatsContext, "I18nProvider");
}
