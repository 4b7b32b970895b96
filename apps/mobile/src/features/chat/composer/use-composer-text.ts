import { decodeMentions, encodeMentions, listMentionedUserIds } from "@kontor/client/chat";
import { useState } from "react";

import { useChannelMembers } from "../use-channel-members";
import { useMemberNames } from "../use-member-names";
import { completeMention, findMentionQuery } from "./mention-query";

interface MentionedMember {
    displayName: string;
    id: string;
}

interface ComposerTextOptions {
    channelId: string;
    initialBody: string;
    onBodyChange?: (body: string) => void;
}

export interface ComposerText {
    /** `text` as it is stored and sent, with mentions as user ids. */
    body: string;
    insertMention: (member: MentionedMember) => void;
    mentionQuery: string | null;
    setCaretIndex: (caretIndex: number) => void;
    setText: (text: string) => void;
    /** What the input shows, with mentions as names. */
    text: string;
}

export function useComposerText({
    channelId,
    initialBody,
    onBodyChange,
}: ComposerTextOptions): ComposerText {
    const getName = useMemberNames();
    const { members = [] } = useChannelMembers(channelId);
    const [value, setValue] = useState(() => ({
        body: initialBody,
        text: decodeMentions(initialBody, getName),
    }));
    const [caretIndex, setCaretIndex] = useState(0);
    // An explicit selection decides between members who share a display name.
    const [selectedMembers, setSelectedMembers] = useState(() =>
        listMentionedUserIds(initialBody).map((id) => ({ displayName: getName(id), id })),
    );

    function updateValue(text: string, preferredMembers: MentionedMember[]): void {
        const body = encodeMentions(text, [...preferredMembers, ...members]);
        setValue({ body, text });
        onBodyChange?.(body);
    }

    return {
        ...value,
        insertMention(member) {
            const completion = completeMention(value.text, caretIndex, member.displayName);
            const preferredMembers = [member, ...selectedMembers];
            setSelectedMembers(preferredMembers);
            setCaretIndex(completion.caretIndex);
            updateValue(completion.text, preferredMembers);
        },
        mentionQuery: findMentionQuery(value.text, caretIndex),
        setCaretIndex,
        setText: (text) => updateValue(text, selectedMembers),
    };
}
