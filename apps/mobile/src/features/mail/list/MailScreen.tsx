import type { ReactNode } from "react";

import { MailFolder } from "@kontor/client/api";
import {
    getUnreadCount,
    useMailbox,
    useMailFolder,
    useRefusedMailCount,
} from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
    Banner,
    BarHeader,
    FilterChips,
    IconButton,
    OfflineBanner,
    Screen,
    SelectionHeader,
    useOpenMoreScreen,
    useSelection,
} from "../../../components";
import { MailActionButtons } from "../MailActionButtons";
import { useOwnEmail } from "../use-own-email";
import { FolderList } from "./FolderList";

const MAX_DISPLAYED_COUNT = 999;

export function MailScreen(): ReactNode {
    const { t } = useTranslation("mail");
    const [folder, setFolder] = useState<MailFolder>("inbox");
    const { data: mailbox } = useMailbox();
    const refusedCount = useRefusedMailCount();
    const contents = useMailFolder(folder);
    // The server does not have a queued message yet.
    const selection = useSelection(contents.items?.filter(({ isQueued }) => !isQueued));

    function openFolder(nextFolder: MailFolder): void {
        selection.clear();
        setFolder(nextFolder);
    }

    function getFolderLabel(value: MailFolder): string {
        const count = getUnreadCount(mailbox, value);
        const countText = count > MAX_DISPLAYED_COUNT ? `${String(MAX_DISPLAYED_COUNT)}+` : count;
        return [t(`folder.${value}`), countText].filter(Boolean).join(" · ");
    }

    return (
        <Screen>
            {selection.items ? (
                <SelectionHeader
                    actions={
                        <MailActionButtons
                            extraActions={[selection.selectAllAction]}
                            mails={selection.items}
                            onDone={selection.clear}
                        />
                    }
                    count={selection.items.length}
                    onClear={selection.clear}
                />
            ) : (
                <MailHeader />
            )}
            <OfflineBanner />
            {refusedCount > 0 && (
                <Banner
                    action={{ label: t("show"), onPress: () => openFolder("drafts") }}
                    icon="alert-circle"
                    message={t("refused", { count: refusedCount })}
                    tone="accent"
                />
            )}
            <FilterChips
                onChange={openFolder}
                options={Object.values(MailFolder).map((value) => ({
                    label: getFolderLabel(value),
                    value,
                }))}
                value={folder}
            />
            <FolderList folder={folder} key={folder} selection={selection} {...contents} />
        </Screen>
    );
}

function MailHeader(): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    const openMoreScreen = useOpenMoreScreen();
    const ownEmail = useOwnEmail();
    return (
        <BarHeader
            actions={
                <>
                    <IconButton
                        icon="search-outline"
                        label={t("search.title")}
                        onPress={() => openMoreScreen({ screen: "MailSearch" })}
                    />
                    <IconButton
                        icon="create-outline"
                        iconSize={19}
                        label={t("compose.title")}
                        onPress={() => navigation.navigate("ComposeMail")}
                        variant="accent"
                    />
                </>
            }
            subtitle={ownEmail}
            title={t("title")}
        />
    );
}
