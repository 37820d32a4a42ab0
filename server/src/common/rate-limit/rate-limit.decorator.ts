import { applyDecorators, UseGuards } from '@nestjs/common';
import { minutes, SkipThrottle, Throttle } from '@nestjs/throttler';
import { RateLimitGuard } from './rate-limit.guard';

interface Rate {
  /** Calls for each cook or, on a public route, each network address. */
  limit: number;
  /** Calls for each `email` in the body, from each network address. */
  limitPerEmail?: number;
  minutes: number;
}

/** All the networks that an e-mail's owner hasn't used get, together, the calls of this many. */
const STRANGE_NETWORKS = 4;

/** Limits a route across all instances. `RATE_LIMIT_SCALE` multiplies the numbers. */
export function RateLimit(rate: Rate) {
  const ttl = minutes(rate.minutes);
  return applyDecorators(
    Throttle({ default: { limit: rate.limit, ttl } }),
    rate.limitPerEmail
      ? Throttle({
          emailAtNetwork: { limit: rate.limitPerEmail, ttl },
          email: { limit: rate.limitPerEmail * STRANGE_NETWORKS, ttl },
        })
      : SkipThrottle({ emailAtNetwork: true, email: true }),
    UseGuards(RateLimitGuard),
  );
}
