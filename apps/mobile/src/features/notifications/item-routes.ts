import type { NotificationPayload } from "@kontor/client/notifications";

import {
    type NavigationContainerRef,
    NavigationContainerRefContext,
    type ParamListBase,
} from "@react-navigation/native";
import { z } from "zod";

import { useRequiredContext } from "../../use-required-context";

type RootParams = ReactNavigation.RootParamList;
type RootRoute = {
    [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[keyof RootParams];
type RootNavigation = NavigationContainerRef<ParamListBase>;

/** The route parameter that holds a payload's `getItemId`. */
const ID_PARAMETER_BY_ROUTE: Partial<Record<string, string>> = {
    Conversation: "channelId",
    EventDetails: "eventId",
    MailMessage: "mailId",
    TaskDetails: "taskId",
    Thread: "parentId",
} satisfies { [Name in keyof RootParams]?: keyof RootParams[Name] };

export function useRootNavigation(): RootNavigation {
    return useRequiredContext(NavigationContainerRefContext, "NavigationContainer");
}

export function getFocusedItemId(navigation: RootNavigation): string | undefined {
    const route = navigation.getCurrentRoute();
    const parameterName = route && ID_PARAMETER_BY_ROUTE[route.name];
    const params: Record<string, unknown> = { ...route?.params };
    return parameterName && z.string().safeParse(params[parameterName]).data;
}

/** Returns null for a kind that concerns no single item. */
export function getItemRoute(payload: NotificationPayload): null | RootRoute {
    const { channelId, kind, parentId, recurrenceId, targetId } = payload;
    if (channelId) {
        // A ringing call covers its conversation, which also lists it once it is missed.
        const messageId = kind === "call" ? undefined : targetId;
        return parentId
            ? { name: "Thread", params: { channelId, messageId, parentId } }
            : { name: "Conversation", params: { channelId, messageId } };
    }
    if (kind === "invitation" || kind === "reminder") {
        return { name: "EventDetails", params: { eventId: targetId, recurrenceId } };
    }
    if (kind === "mail") return { name: "MailMessage", params: { mailId: targetId } };
    if (kind === "task") return { name: "TaskDetails", params: { taskId: targetId } };
    return null;
}
