import type { FileService } from "../../files";
import type { MlsDevice } from "../../mls";
import type { SessionContext } from "../../session";
import type { ProgressTracker } from "./progress";

export interface E2eContext extends SessionContext {
    device: MlsDevice;
    files: FileService;
    progress: ProgressTracker;
    /** Called when this device can no longer follow the group and must join it again. */
    onGroupBroken: (channelId: string) => void;
}

/**
 * Resolves undefined if `operation` rejects its input. It must use neither the network nor storage,
 * whose failures have to be retried instead.
 */
export async function tryProtocolOperation<Result>(
    { platform }: SessionContext,
    operation: () => Promise<Result> | Result,
): Promise<Result | undefined> {
    try {
        return await operation();
    } catch (error) {
        platform.logger.warn("An MLS message was refused", error);
        return undefined;
    }
}
