import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { forgotPasswordSchema } from '../../../../shared/schemas/auth';
import { Database } from '../../database/database';
import { RateLimitStorage } from './rate-limit.storage';

/** `@RateLimit` gives each route its own numbers. */
const SET_BY_ROUTE = { limit: 0, ttl: 0 };

const emailIn = (request: { body?: unknown }) =>
  forgotPasswordSchema.safeParse(request.body).data?.email ?? '';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [Database],
      useFactory: (db: Database) => ({
        storage: new RateLimitStorage(db),
        setHeaders: false,
        throttlers: [
          SET_BY_ROUTE,
          {
            ...SET_BY_ROUTE,
            name: 'email',
            getTracker: emailIn,
            skipIf: context => !emailIn(context.switchToHttp().getRequest()),
          },
        ],
      }),
    }),
  ],
})
export class RateLimitModule {}
