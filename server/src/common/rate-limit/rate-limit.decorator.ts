import { applyDecorators, UseGuards } from '@nestjs/common';
import { minutes, SkipThrottle, Throttle } from '@nestjs/throttler';
import { RateLimitGuard } from './rate-limit.guard';

interface Rate {
  /** Calls for each cook or, on a public route, each network address. */
  limit: number;
  /** Calls for each `email` in the body, wherever they come from. */
  limitPerEmail?: number;
  minutes: number;
}

/** Limits a route across all instances. `RATE_LIMIT_SCALE` multiplies the numbers. */
export function RateLimit(rate: Rate) {
  const ttl = minutes(rate.minutes);
  return applyDecorators(
    Throttle({ default: { limit: rate.limit, ttl } }),
    rate.limitPerEmail
      ? Throttle({ email: { limit: rate.limitPerEmail, ttl } })
      : SkipThrottle({ email: true }),
    UseGuards(RateLimitGuard),
  );
}
