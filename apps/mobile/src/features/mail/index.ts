import { modalScreenOptions } from "../../components";
import { ComposeMailScreen } from "./compose/ComposeMailScreen";
import { MailDraftScreen } from "./compose/MailDraftScreen";
import { MailScreen } from "./list/MailScreen";
import { MailSearchScreen } from "./list/MailSearchScreen";
import { MailSignatureScreen } from "./MailSignatureScreen";
import { MailMessageScreen } from "./message/MailMessageScreen";

export { MailRow } from "./list/MailRow";
export { MailLanguage } from "./MailLanguage";
export { MailMenuRow } from "./MailMenuRow";
export { MailSettingsSection } from "./MailSettingsSection";

export const mailMoreScreens = {
    Mail: { linking: "mail", screen: MailScreen },
    MailSearch: { linking: "mail-search", screen: MailSearchScreen },
};

export const mailScreens = {
    ComposeMail: { linking: "new-mail", options: modalScreenOptions, screen: ComposeMailScreen },
    MailDraft: {
        linking: "mail/:mailId/draft",
        options: modalScreenOptions,
        screen: MailDraftScreen,
    },
    MailMessage: { linking: "mail/:mailId", screen: MailMessageScreen },
    MailSignature: {
        linking: "settings/signature",
        options: modalScreenOptions,
        screen: MailSignatureScreen,
    },
};
