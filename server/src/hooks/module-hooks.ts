import type { EventChangeListener } from "../modules/calendar/index.ts";
import type { FileAccessPolicy } from "./file-access.ts";
import type { PersonalDataHandler } from "./personal-data.ts";
import type { RetentionRule } from "./retention.ts";
import type { RevocationListener } from "./revocation.ts";

/** A module's part in another module's work. The caller does not import it, which avoids cycles. */
export interface ModuleHooks {
    /** Runs in the transaction of every change to a calendar event. */
    eventChangeListener?: EventChangeListener;
    /** Decides who may read the files that the module's records reference. */
    fileAccessPolicy?: FileAccessPolicy;
    /** Exports and erases what the module stores about a member. */
    personalData?: PersonalDataHandler;
    retentionRules?: RetentionRule[];
    /** Takes part in every sign-out, device revocation and deactivation. */
    revocationListener?: RevocationListener;
}

/** The hooks of all modules. */
export interface HookRegistry {
    eventChangeListeners: EventChangeListener[];
    fileAccessPolicies: FileAccessPolicy[];
    personalDataHandlers: PersonalDataHandler[];
    retentionRules: RetentionRule[];
    revocationListeners: RevocationListener[];
}

export function collectHooks(modules: ModuleHooks[]): HookRegistry {
    return {
        eventChangeListeners: modules.flatMap((module) => module.eventChangeListener ?? []),
        fileAccessPolicies: modules.flatMap((module) => module.fileAccessPolicy ?? []),
        personalDataHandlers: modules.flatMap((module) => module.personalData ?? []),
        retentionRules: modules.flatMap((module) => module.retentionRules ?? []),
        revocationListeners: modules.flatMap((module) => module.revocationListener ?? []),
    };
}
