import type { PageMessage } from "@kontor/viewer/protocol";

export interface DocumentState {
    hasFailedPage: boolean;
    isTruncated: boolean;
    position: null | { pageCount: number; pageNumber: number };
    sheets: null | { names: string[]; selectedName: string };
    status: "loading" | "locked" | "rendered" | "starting";
    wrongPasswordCount: number;
}

export const INITIAL_DOCUMENT_STATE: DocumentState = {
    hasFailedPage: false,
    isTruncated: false,
    position: null,
    sheets: null,
    status: "starting",
    wrongPasswordCount: 0,
};

export function applyPageMessage(state: DocumentState, message: PageMessage): DocumentState {
    switch (message.type) {
        case "pageFailed":
            return { ...state, hasFailedPage: true };
        case "passwordRequired":
            return {
                ...state,
                status: "locked",
                wrongPasswordCount: message.isRetry ? state.wrongPasswordCount + 1 : 0,
            };
        case "position":
            return { ...state, position: message };
        case "ready":
            return { ...INITIAL_DOCUMENT_STATE, status: "loading" };
        case "rendered":
            return { ...state, status: "rendered" };
        case "sheets":
            return { ...state, sheets: message };
        case "truncation":
            return { ...state, isTruncated: message.isTruncated };
        default:
            return state;
    }
}
