export { createRateLimitsModule } from "./module.ts";
export {
    countAttempt,
    enforceRateLimit,
    getAttemptCount,
    type RateLimit,
    resetRateLimit,
} from "./service.ts";
