import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useOpenedDraft } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";

import { PendingForm } from "../../../components";
import { DraftEditor } from "./DraftEditor";

export function MailDraftScreen({ route }: StaticScreenProps<{ mailId: string }>): ReactNode {
    const { t } = useTranslation("mail");
    const query = useOpenedDraft(route.params.mailId);
    if (!query.data) return <PendingForm query={query} title={t("compose.draft")} />;
    return <DraftEditor key={query.data.id} openedDraft={query.data} title={t("compose.draft")} />;
}
