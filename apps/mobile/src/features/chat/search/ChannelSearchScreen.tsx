import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, OfflineBanner, SearchField } from "../../../components";
import { getChannelLabel } from "../channel-label";
import { ChannelLoader, type ChannelScreenProps } from "../ChannelLoader";
import { SearchResults } from "./SearchResults";

export function ChannelSearchScreen({ route }: ChannelScreenProps): ReactNode {
    const { t } = useTranslation("chat");
    const [searchText, setSearchText] = useState("");

    return (
        <ChannelLoader channelId={route.params.channelId}>
            {(channel) => (
                <>
                    <BarHeader subtitle={getChannelLabel(channel)} title={t("search.title")} />
                    <OfflineBanner message={t("search.offline")} />
                    <SearchField
                        autoFocus
                        className="px-4 pt-3"
                        onChangeText={setSearchText}
                        value={searchText}
                    />
                    <SearchResults channelId={channel.id} searchText={searchText} />
                </>
            )}
        </ChannelLoader>
    );
}
