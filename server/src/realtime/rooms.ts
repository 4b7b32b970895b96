export function getOrgRoom(orgId: string): string {
    return `org:${orgId}`;
}

export function getUserRoom(userId: string): string {
    return `user:${userId}`;
}

export function getDeviceRoom(deviceId: string): string {
    return `device:${deviceId}`;
}
