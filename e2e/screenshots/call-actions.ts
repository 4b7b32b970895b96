import type { Action, Step } from "./screen";

import { openAppLink, signInApi } from "./actions";
import { ADMIN_EMAIL } from "./visits";

/** Lead from the pre-join screen into the room. Encoding video would slow the suite down. */
export const JOIN_STEPS: Step[] = [
    ["button", "calls:controls.cameraOff"],
    ["button", "calls:preJoin.join"],
];

/** Opens the link of a new call that Tomas hosts. */
export function openColleagueCall({ isAdmissionRequired = false, isFull = false } = {}): Action {
    return async (device) => {
        const api = await signInApi(device, "tomas.novak@klinikum.example");
        const { id } = (await api.createCall({})).data;
        await api.updateCall(id, { isAdmissionRequired });
        if (isFull) {
            await device.page.request.post(`${device.serverUrl}/dev/calls/${id}/simulated-guests`, {
                failOnStatusCode: true,
            });
        }
        await openAppLink(device, (await api.getCallLink(id)).data.url);
    };
}

/** Starts a call with a lobby, joins it as its host and lets a guest wait for admission. */
export const hostCallWithWaitingGuest: Action = async (device) => {
    const api = await signInApi(device, ADMIN_EMAIL);
    const { id } = (await api.createCall({})).data;
    await api.updateCall(id, { isAdmissionRequired: true });
    await device.openPath(`/calls/${id}`);
    await device.runSteps(JOIN_STEPS);
    const token = new URL((await api.getCallLink(id)).data.url).hash.slice(1);
    await api.joinCallAsGuest({ displayName: "Francesca Bianchi", token });
    await device.waitForText("calls:lobby.waitingCount_one");
};
