import type { TaskFields } from "./task-operations";

const MAX_DRAFT_TITLE_LENGTH = 80;

/** The first line of `text` becomes the title. A longer text is also kept as the description. */
export function createTaskDraft(text: string): Pick<TaskFields, "description" | "title"> {
    const [firstLine = ""] = text.trim().split("\n");
    const characters = Array.from(firstLine);
    const title =
        characters.length > MAX_DRAFT_TITLE_LENGTH
            ? `${characters.slice(0, MAX_DRAFT_TITLE_LENGTH).join("")}…`
            : firstLine;
    return { description: title === text.trim() ? "" : text, title };
}
