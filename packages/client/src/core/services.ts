import type { Services, SessionContext, SessionService } from "../session";

import { createCalendarService } from "../calendar";
import { createChatService, deleteExpiredMessages } from "../chat";
import { createDriveService, deleteExpiredTrash } from "../drive";
import { createFileService } from "../files";
import { createMailService, deleteExpiredMail } from "../mail";
import { createDirectoryService } from "../members";
import { createRetentionService } from "../retention";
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
        retention: createRetentionService(context, [
            deleteExpiredMessages,
            deleteExpiredMail,
            deleteExpiredTrash,
        ]),
    };
}
