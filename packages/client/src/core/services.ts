import type { Services, SessionContext, SessionService } from "../session";

import { createCalendarService } from "../calendar";
import { createChatService } from "../chat";
import { createDriveService } from "../drive";
import { createFileService } from "../files";
import { createMailService } from "../mail";
import { createDirectoryService } from "../members";
import { createTaskService } from "../tasks";

/** One line per feature. Services start in this order and stop in reverse. */
export function createServices(context: SessionContext): Services & Record<string, SessionService> {
    const files = createFileService(context);
    return {
        files,
        mail: createMailService(context, files),
        drive: createDriveService(context, files),
        members: createDirectoryService(context),
        chat: createChatService(context, files),
        calendar: createCalendarService(context),
        tasks: createTaskService(context),
    };
}
