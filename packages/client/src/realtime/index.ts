export type { ConnectionState } from "./maintain-connection";
export { createRealtime, type Realtime } from "./realtime";
export { sendRequest } from "./send-request";
export { type CreateSocket, createSocketIoSocket, type RealtimeSocket } from "./socket";
