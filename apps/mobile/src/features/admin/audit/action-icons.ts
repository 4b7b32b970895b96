import type { AuditAction } from "@kontor/client/api";

import type { IconName } from "../../../components";

/** Each action also has a `name` and a `sentence` under `actions` in audit.json. */
export const ACTION_ICONS: Record<AuditAction, IconName> = {
    "audit.export": "receipt-outline",
    "auth.sign_in": "log-in-outline",
    "auth.sign_in_failed": "warning-outline",
    "auth.sign_in_sso": "log-in-outline",
    "auth.sign_out": "log-out-outline",
    "call.guest_join": "enter-outline",
    "call.start": "videocam-outline",
    "device.revoke": "phone-portrait-outline",
    "file.download": "download-outline",
    "file.download_attachment": "attach-outline",
    "file.share": "share-social-outline",
    "file.unshare": "remove-circle-outline",
    "member.deactivate": "person-remove-outline",
    "member.demote": "shield-outline",
    "member.download_export": "download-outline",
    "member.erase": "trash-outline",
    "member.export": "archive-outline",
    "member.invite": "mail-outline",
    "member.join": "person-add-outline",
    "member.promote": "shield-checkmark-outline",
    "member.reactivate": "person-add-outline",
    "member.rename": "create-outline",
    "member.unlink_sso": "unlink-outline",
    "password.change": "key-outline",
    "password.issue_code": "keypad-outline",
    "password.reset": "key-outline",
    "settings.byok": "options-outline",
    "settings.e2e_default": "options-outline",
    "settings.retention": "options-outline",
    "settings.sso": "options-outline",
    "task.assign": "checkbox-outline",
};
