import type { TestMember } from "../../support/members.ts";
import type { AuthorizationCases, ProtectedCase } from "../authorization-case.ts";

import { createChannel } from "../../support/chat.ts";
import { createTask } from "../../support/tasks.ts";

async function createChannelTask(owner: TestMember) {
    return createTask(owner, { channelId: await createChannel(owner) });
}

function createTaskCase(body?: object): ProtectedCase {
    return {
        arrange: async ({ owner }) => ({
            body,
            params: { id: (await createChannelTask(owner)).id },
        }),
        nonMember: "not_found",
        otherOrg: "not_found",
    };
}

export const taskCases: AuthorizationCases = {
    listTasks: {
        arrange: async ({ owner }) => ({ privateValues: [(await createChannelTask(owner)).id] }),
        nonMember: "filtered",
        otherOrg: "filtered",
    },
    createTask: {
        arrange: async ({ owner }) => ({
            body: { channelId: await createChannel(owner), title: "Order pumps" },
        }),
        nonMember: "not_found",
        otherOrg: "not_found",
    },
    getTask: createTaskCase(),
    updateTask: createTaskCase({ title: "Order masks" }),
    deleteTask: createTaskCase(),
};
