import { type ExecutionContext, Global, Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { forgotPasswordSchema } from '../../../../shared/schemas/auth';
import { Database } from '../../database/database';
import { KnownNetworks, networkOf } from './known-networks';
import { RateLimitStorage } from './rate-limit.storage';

/** `@RateLimit` gives each route its own numbers. */
const SET_BY_ROUTE = { limit: 0, ttl: 0 };

const emailIn = (request: { body?: unknown }) =>
  forgotPasswordSchema.safeParse(request.body).data?.email ?? '';

const withoutEmail = (context: ExecutionContext) =>
  !emailIn(context.switchToHttp().getRequest());

const emailAtNetwork = (request: object) =>
  `${emailIn(request)} ${networkOf(request)}`;

@Global()
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [Database, KnownNetworks],
      useFactory: (db: Database, networks: KnownNetworks) => ({
        storage: new RateLimitStorage(db),
        setHeaders: false,
        // A call that one refuses isn't counted by the next.
        throttlers: [
          SET_BY_ROUTE,
          {
            ...SET_BY_ROUTE,
            name: 'emailAtNetwork',
            getTracker: emailAtNetwork,
            skipIf: withoutEmail,
          },
          {
            ...SET_BY_ROUTE,
            name: 'email',
            getTracker: async request =>
              (await networks.isKnownTo(emailIn(request), networkOf(request)))
                ? emailAtNetwork(request)
                : emailIn(request),
            skipIf: withoutEmail,
          },
        ],
      }),
    }),
  ],
  providers: [KnownNetworks],
  exports: [KnownNetworks],
})
export class RateLimitModule {}
