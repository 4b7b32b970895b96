import type { AppMessage, PageMessage } from "./protocol";

type MessageType = AppMessage["type"];
type MessageOfType<Type extends MessageType> = Extract<AppMessage, { type: Type }>;

declare const ReactNativeWebView: { postMessage(text: string): void };

export function sendMessage(message: PageMessage): void {
    ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Returns a function that removes `listener`. */
export function addMessageListener<Type extends MessageType>(
    type: Type,
    listener: (message: MessageOfType<Type>) => void,
): () => void {
    function handleEvent(event: MessageEvent<string>): void {
        // JSZip schedules its work with messages to the same window.
        if (event.source === window) return;
        const message = JSON.parse(event.data) as AppMessage;
        if (hasType(message, type)) listener(message);
    }
    // iOS dispatches the event on `window`. Android dispatches it on `document`, without bubbling.
    window.addEventListener("message", handleEvent, { capture: true });
    return () => window.removeEventListener("message", handleEvent, { capture: true });
}

export function receiveMessage<Type extends MessageType>(type: Type): Promise<MessageOfType<Type>> {
    return new Promise((resolve) => {
        const removeListener = addMessageListener(type, (message) => {
            removeListener();
            resolve(message);
        });
    });
}

function hasType<Type extends MessageType>(
    message: AppMessage,
    type: Type,
): message is MessageOfType<Type> {
    return message.type === type;
}
