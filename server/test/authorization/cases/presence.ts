import type { AuthorizationCases } from "../authorization-case.ts";

import { connectSocket } from "../../support/sockets.ts";

export const presenceCases: AuthorizationCases = {
    "presence:report": {
        arrange: () => ({ body: { isPresent: true } }),
        nonMember: "allowed",
        otherOrg: "allowed",
    },
    "presence:watch": {
        async arrange({ owner, server }) {
            const socket = await connectSocket(server, owner);
            await socket.emitWithAck("presence:report", { isPresent: true });
            return { body: { userIds: [owner.id] }, privateValues: [owner.id] };
        },
        nonMember: "allowed",
        otherOrg: "filtered",
    },
};
