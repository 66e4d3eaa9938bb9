import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";

import { RATE_LIMITS } from "../../rules/api/limits.js";
import { Refusal } from "../../rules/api/refusals.js";
import { SECOND } from "../../rules/time/units.js";
import { digest } from "../accounts/tokens.js";

function createLimiter(name, pool) {
  const { count, seconds } = RATE_LIMITS[name];
  const options = { keyPrefix: name, points: count, duration: seconds };
  if (!pool) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    inMemoryBlockOnConsumed: count + 1,
    // Counting is a write, and reads must go on while the database is full or read-only.
    insuranceLimiter: new RateLimiterMemory(options),
  });
}

function refusalUntil({ msBeforeNext }, refusal) {
  return new Refusal(refusal, { retryAfter: Math.ceil(msBeforeNext / SECOND) });
}

function createLimit(name, pool) {
  const limiter = createLimiter(name, pool);
  // Keys hold emails and addresses, which have no business in the database.
  const keyOf = pool ? digest : String;
  const overdraftOf = (key) =>
    limiter.consume(keyOf(key)).then(
      () => null,
      (outcome) => {
        if (outcome instanceof RateLimiterRes) return outcome;
        throw outcome;
      },
    );
  return {
    async spend(key, refusal = "too_many_requests") {
      const overdraft = await overdraftOf(key);
      if (overdraft) throw refusalUntil(overdraft, refusal);
    },
    tryToSpend: async (key) => !(await overdraftOf(key)),
    /** Refuses as `spend` would, and spends nothing. */
    async requireSome(key, refusal) {
      const spent = await limiter.get(keyOf(key));
      if (spent?.remainingPoints === 0) throw refusalUntil(spent, refusal);
    },
    refund: (key) => limiter.reward(keyOf(key)),
    forget: (key) => limiter.delete(keyOf(key)),
  };
}

/** Each limit on rate, by name. With a PostgreSQL `pool`, all servers share the counts. */
export function createRateLimits(pool) {
  const names = Object.keys(RATE_LIMITS);
  return Object.fromEntries(
    names.map((name) => [name, createLimit(name, pool)]),
  );
}
