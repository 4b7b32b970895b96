export { createChannel, openDirectMessage } from "./channels/service.ts";
export { markChannelRead } from "./member-state/service.ts";
export { deleteMessage, editMessage, pinMessage } from "./messages/service.ts";
export { createChatModule } from "./module.ts";
export { setReaction } from "./reactions/service.ts";
export { createMessageSender } from "./sending/service.ts";
export { listChannelIds } from "./members/repository.ts";
export { authorizeMessageAccess } from "./messages/policy.ts";
export { getChannelRoom } from "./rooms.ts";
