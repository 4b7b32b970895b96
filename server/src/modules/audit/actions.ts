import { z } from "zod";

/** The app has a sentence and an icon for each action, which its compiler enforces. */
export const auditActionSchema = z
    .enum([
        "auth.sign_in",
        "auth.sign_in_sso",
        "auth.sign_in_failed",
        "auth.sign_in_throttled",
        "auth.sign_in_unidentified",
        "auth.sign_out",
        "password.change",
        "password.issue_code",
        "password.reset",
        "device.revoke",
        "member.invite",
        "member.join",
        "member.rename",
        "member.promote",
        "member.demote",
        "member.deactivate",
        "member.reactivate",
        "member.unlink_sso",
        "member.export",
        "member.download_export",
        "member.erase",
        "file.share",
        "file.unshare",
        "file.download",
        "file.download_attachment",
        "call.start",
        "call.guest_join",
        "task.assign",
        "settings.e2e_default",
        "settings.sso",
        "settings.byok",
        "settings.retention",
        "audit.export",
    ])
    .meta({ id: "AuditAction" });

export type AuditAction = z.output<typeof auditActionSchema>;
