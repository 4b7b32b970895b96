export const HOUR_HEIGHT = 68;
/** The duration whose height a shorter event is drawn with. */
export const MIN_BLOCK_MINUTES = 30;

export function getMinuteOffset(minuteCount: number): number {
    return (minuteCount * HOUR_HEIGHT) / 60;
}
