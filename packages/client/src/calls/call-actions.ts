import type { CallAdmission } from "../api";

import { useSession } from "../session";

/** Each needs the network, and rejects with an `ApiError`. */
export interface CallActions {
    /** Returns the id of a new call, or of the channel's current one. */
    createCall: (channelId?: string) => Promise<string>;
    joinCall: (callId: string, linkToken?: string) => Promise<CallAdmission>;
    declineCall: (callId: string) => Promise<unknown>;
    getLink: (callId: string) => Promise<string>;
    replaceLink: (callId: string) => Promise<string>;
    setAdmissionRequired: (callId: string, isRequired: boolean) => Promise<unknown>;
    answerGuest: (callId: string, participantId: string, isAdmitted: boolean) => Promise<unknown>;
    muteParticipant: (callId: string, participantId: string) => Promise<unknown>;
    removeParticipant: (callId: string, participantId: string) => Promise<unknown>;
}

export function useCallActions(): CallActions {
    const { api, realtime } = useSession();
    return {
        createCall: async (channelId) => (await api.createCall({ channelId })).data.id,
        async joinCall(callId, linkToken) {
            // A notification or a link can start the app on the call, before the socket is open.
            await realtime.waitWhileConnecting();
            return realtime.request("call:join", { callId, linkToken });
        },
        declineCall: api.declineCall,
        getLink: async (callId) => (await api.getCallLink(callId)).data.url,
        replaceLink: async (callId) => (await api.replaceCallLink(callId)).data.url,
        setAdmissionRequired: (callId, isAdmissionRequired) =>
            api.updateCall(callId, { isAdmissionRequired }),
        answerGuest: (callId, participantId, isAdmitted) =>
            api.answerWaitingGuest(callId, participantId, { isAdmitted }),
        muteParticipant: api.muteCallParticipant,
        removeParticipant: api.removeCallParticipant,
    };
}
