import type { Screen } from "../screen";

import { adminScreens } from "./admin";
import { authScreens } from "./auth";
import { calendarScreens } from "./calendar";
import { callRoomScreens } from "./call-room";
import { callScreens } from "./calls";
import { chatScreens } from "./chat";
import { driveScreens } from "./drive";
import { mailScreens } from "./mail";
import { searchScreens } from "./search";
import { settingsScreens } from "./settings";
import { startupScreens } from "./startup";
import { taskScreens } from "./tasks";
import { viewerScreens } from "./viewer";

export const screens: Screen[] = [
    ...authScreens,
    ...adminScreens,
    ...chatScreens,
    ...driveScreens,
    ...viewerScreens,
    ...calendarScreens,
    ...taskScreens,
    ...mailScreens,
    ...searchScreens,
    ...settingsScreens,
    ...callScreens,
    ...callRoomScreens,
    ...startupScreens,
];
