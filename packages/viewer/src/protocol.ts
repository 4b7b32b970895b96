// The JSON messages between the app and the page. The page imports only the types.
import { z } from "zod";

export type DocumentFormat = "csv" | "docx" | "odp" | "odt" | "pdf" | "pptx" | "text" | "workbook";

export type AppMessage =
    | { type: "open"; format: DocumentFormat; sizeBytes: number }
    /** Answers `read`, possibly with fewer bytes than its `length`. */
    | { type: "chunk"; base64: string }
    | { type: "password"; password: string }
    | { type: "selectSheet"; sheetName: string }
    | { type: "theme"; cssVariables: Record<string, string> }
    | { type: "zoom"; scale: number };

/** The page parses untrusted files, so the app validates what it sends. */
export const pageMessageSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("ready") }),
    z.object({ type: z.literal("read"), offset: z.int().min(0), length: z.int().min(1) }),
    z.object({ type: z.literal("passwordRequired"), isRetry: z.boolean() }),
    z.object({ type: z.literal("rendered") }),
    z.object({ type: z.literal("failed") }),
    z.object({ type: z.literal("encrypted") }),
    z.object({ type: z.literal("pageFailed") }),
    z.object({ type: z.literal("position"), pageNumber: z.int(), pageCount: z.int() }),
    z.object({ type: z.literal("sheets"), names: z.array(z.string()), selectedName: z.string() }),
    z.object({ type: z.literal("truncation"), isTruncated: z.boolean() }),
    z.object({ type: z.literal("link"), url: z.url({ protocol: /^(https?|mailto)$/ }) }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;
