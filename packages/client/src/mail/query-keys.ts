import type { MailFolder } from "../api";

export const mailKeys = {
    all: ["mail"],
    mailbox: ["mail", "mailbox"],
    folder: (folder: MailFolder): string[] => ["mail", "folder", folder],
    messages: ["mail", "message"],
    message: (id: string): string[] => ["mail", "message", id],
    draft: (id: string): string[] => ["mail", "draft", id],
    search: (query: string): string[] => ["mail", "search", query],
};
