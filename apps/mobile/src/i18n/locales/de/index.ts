import admin from "./admin.json";
import audit from "./audit.json";
import auth from "./auth.json";
import calendar from "./calendar.json";
import calls from "./calls.json";
import chat from "./chat.json";
import common from "./common.json";
import drive from "./drive.json";
import encryption from "./encryption.json";
import errors from "./errors.json";
import files from "./files.json";
import mail from "./mail.json";
import more from "./more.json";
import notifications from "./notifications.json";
import orgKey from "./orgKey.json";
import people from "./people.json";
import privacy from "./privacy.json";
import search from "./search.json";
import settings from "./settings.json";
import sso from "./sso.json";
import tasks from "./tasks.json";
import viewer from "./viewer.json";

export const de = {
    admin,
    audit,
    auth,
    calendar,
    calls,
    chat,
    common,
    drive,
    encryption,
    errors,
    files,
    mail,
    more,
    notifications,
    orgKey,
    people,
    privacy,
    search,
    settings,
    sso,
    tasks,
    viewer,
};
