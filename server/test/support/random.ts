import { createHash } from "node:crypto";

/** Returns `count` integers from 1 to `max`, which depend only on `seed`. */
export function generateIntegers({
    count,
    max,
    seed,
}: Record<"count" | "max" | "seed", number>): number[] {
    return Array.from(
        { length: count },
        (_value, index) =>
            (createHash("sha256").update(`${seed}:${index}`).digest().readUInt32BE() % max) + 1,
    );
}
