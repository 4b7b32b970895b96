export function getChannelRoom(channelId: string): string {
    return `channel:${channelId}`;
}
