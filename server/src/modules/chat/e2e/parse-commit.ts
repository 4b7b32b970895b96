import type { DeviceCredential, GroupVersion } from "../../mls/index.ts";
import type { NewCommit } from "./schemas.ts";

import { isDeepStrictEqual } from "node:util";

import { ApiError } from "../../../api/api-error.ts";
import { decodeMessage, readCredential, readGroupVersion } from "../../mls/index.ts";

export interface ParsedCommit {
    /** The added devices in the order of their proposals, or the sender of an external commit. */
    joiners: DeviceCredential[];
    removedLeafIndexes: number[];
    /** Null for an external commit. */
    senderLeafIndex: number | null;
    /** The version that the commit applies to. */
    version: GroupVersion;
}

/** Reads the public part of a commit. Only the group's members can verify its secrets. */
export function parseCommit({ commit, groupInfo, welcome }: NewCommit): ParsedCommit {
    const { content } = decodeMessage("mls_public_message", commit).publicMessage;
    if (content.contentType !== "commit") {
        throw new ApiError("invalid_request", `contentType ${content.contentType} is not commit`);
    }
    const { path, proposals } = content.commit;
    const senderLeafIndex =
        content.sender.senderType === "member" ? content.sender.leafIndex : null;
    const isExternal = senderLeafIndex === null;
    const addedDevices: DeviceCredential[] = [];
    const removedLeafIndexes: number[] = [];
    for (const entry of proposals) {
        const proposal = "proposal" in entry ? entry.proposal : undefined;
        if (proposal?.proposalType === "remove") {
            removedLeafIndexes.push(proposal.remove.removed);
        } else if (proposal?.proposalType === "add" && !isExternal) {
            addedDevices.push(readCredential(proposal.add.keyPackage.leafNode));
        } else if (proposal?.proposalType !== "external_init" || !isExternal) {
            throw new ApiError("invalid_request", "commit has an unsupported proposal");
        }
    }
    if (addedDevices.length > 0 !== (welcome !== null) || (isExternal && !path)) {
        throw new ApiError("invalid_request", "welcome or path does not match the proposals");
    }

    const version = readGroupVersion(content);
    const { groupContext } = decodeMessage("mls_group_info", groupInfo).groupInfo;
    const nextVersion = { ...version, epoch: version.epoch + 1 };
    if (!isDeepStrictEqual(readGroupVersion(groupContext), nextVersion)) {
        throw new ApiError("invalid_request", `groupInfo is not of epoch ${nextVersion.epoch}`);
    }
    const joiners = isExternal && path ? [readCredential(path.leafNode)] : addedDevices;
    return { joiners, removedLeafIndexes, senderLeafIndex, version };
}
