/** Skips abbreviated titles, so that "Dr. Anna Lindqvist" gives "Anna". */
export function getFirstName(displayName: string): string {
    return displayName.split(" ").find((word) => !word.endsWith(".")) ?? displayName;
}
