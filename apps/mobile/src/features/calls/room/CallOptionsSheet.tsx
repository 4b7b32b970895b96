import type { ReactNode } from "react";

import type { ActiveCall } from "../active/active-call-context";

import { isViewerHost, useCallActions } from "@kontor/client/calls";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import {
    ActionSheet,
    type SheetAction,
    SwitchRow,
    Text,
    useConfirm,
    useCopyText,
} from "../../../components";
import { usePlatform } from "../../../platform";
import { useCopyCallLink } from "../use-call-link";

interface CallOptionsSheetProps {
    call: ActiveCall;
    onClose: () => void;
}

interface OptionsProps extends CallOptionsSheetProps {
    children?: ReactNode;
    memberActions?: (false | SheetAction)[];
}

export function CallOptionsSheet(props: CallOptionsSheetProps): ReactNode {
    return props.call.isGuest ? <Options {...props} /> : <MemberOptions {...props} />;
}

function MemberOptions({ call, onClose }: CallOptionsSheetProps): ReactNode {
    const { t } = useTranslation("calls");
    const { links } = usePlatform();
    const actions = useCallActions();
    const confirm = useConfirm();
    const copyCallLink = useCopyCallLink();
    const copyText = useCopyText();
    const room = useStore(call.session.store, (state) => state.room);
    const isHost = room !== null && isViewerHost(room);

    async function replaceLink(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("link.replaceConfirm"),
            message: t("link.replaceMessage"),
            title: t("link.replaceTitle"),
        });
        if (isConfirmed) await copyText(await actions.replaceLink(call.callId), t("link.replaced"));
    }

    return (
        <Options
            call={call}
            memberActions={[
                {
                    icon: "link-outline",
                    label: t("link.copy"),
                    onPress: () => copyCallLink(call.callId),
                },
                {
                    icon: "share-social-outline",
                    label: t("link.share"),
                    onPress: async () => links.shareText(await actions.getLink(call.callId)),
                },
                isHost && {
                    icon: "unlink-outline",
                    isDestructive: true,
                    label: t("link.replace"),
                    onPress: replaceLink,
                },
            ]}
            onClose={onClose}
        >
            {isHost && (
                <SwitchRow
                    icon="hourglass-outline"
                    onChange={(isRequired) => actions.setAdmissionRequired(call.callId, isRequired)}
                    title={t("lobby.setting")}
                    value={room.isAdmissionRequired}
                />
            )}
        </Options>
    );
}

function Options({
    call: { session },
    children,
    memberActions = [],
    onClose,
}: OptionsProps): ReactNode {
    const { t } = useTranslation("calls");
    const isHandRaised = useStore(session.store, (state) => state.isHandRaised);
    const handAction: SheetAction = {
        icon: isHandRaised ? "hand-right" : "hand-right-outline",
        label: t(isHandRaised ? "controls.lowerHand" : "controls.raiseHand"),
        onPress: () => session.setHandRaised(!isHandRaised),
    };
    return (
        <ActionSheet
            actions={[handAction, ...memberActions]}
            isOpen
            onClose={onClose}
            title={t("controls.options")}
        >
            <View className="-mt-2 gap-3 px-4 pb-2">
                <Text variant="caption">{t("encryptionNotice")}</Text>
                {children}
            </View>
        </ActionSheet>
    );
}
