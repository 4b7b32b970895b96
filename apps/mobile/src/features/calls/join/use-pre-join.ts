import type { CallAdmission, ClientErrorCode } from "@kontor/client/api";
import type { LocalMedia } from "@kontor/client/calls";

import type { CallTarget } from "../active/active-call-context";

import { getErrorCode } from "@kontor/client/api";
import { createLocalMedia } from "@kontor/client/calls";
import { StackActions, useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { usePlatform } from "../../../platform";
import { useActiveCall } from "../active/active-call-context";
import { useOpenCall } from "../active/use-open-call";

export interface PreJoinState {
    joinCall: (requestAdmission: () => Promise<CallAdmission>) => Promise<void>;
    localMedia: LocalMedia;
    refusalCode: ClientErrorCode | null;
    target: CallTarget;
}

/** Opens the devices for the preview, and replaces the screen by the room once `target` is active. */
export function usePreJoin(target: CallTarget): PreJoinState {
    const navigation = useNavigation();
    const platform = usePlatform();
    const openCall = useOpenCall();
    const activeCall = useActiveCall().call;
    // A phone cannot open its camera twice, so the preview shares the devices of a running call.
    const [sharedMedia] = useState(activeCall?.session.localMedia);
    const [localMedia] = useState(() => sharedMedia ?? createLocalMedia(platform));
    const [refusalCode, setRefusalCode] = useState<ClientErrorCode | null>(null);
    const isJoined = activeCall?.callId === target.callId;

    // The devices close while another screen, such as a notification's target, covers this one.
    useFocusEffect(
        useCallback(() => {
            if (!sharedMedia) void localMedia.start({ isCameraOn: true });
            return localMedia.retain();
        }, [localMedia, sharedMedia]),
    );

    useEffect(() => {
        if (isJoined) navigation.dispatch(StackActions.replace("CallRoom"));
    }, [isJoined, navigation]);

    return {
        async joinCall(requestAdmission) {
            try {
                const { roomToken } = await requestAdmission();
                // If the screen was closed meanwhile, the unused slot times out.
                if (navigation.isFocused()) openCall(target, localMedia, roomToken);
            } catch (error) {
                platform.haptics.play("error");
                setRefusalCode(getErrorCode(error));
            }
        },
        localMedia,
        refusalCode,
        target,
    };
}
