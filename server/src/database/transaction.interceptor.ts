import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { lastValueFrom, of } from 'rxjs';
import { callerOf } from '../common/caller.decorator';
import { Database } from './database';
import { OwnTransactions } from './own-transactions.decorator';

/** Runs each signed-in request in one transaction as its user, and answers after the commit. */
@Injectable()
export class TransactionInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly reflector: Reflector,
  ) {}

  async intercept(context: ExecutionContext, next: CallHandler<unknown>) {
    const caller = callerOf(context);
    if (!caller) return next.handle();
    const { userId, sessionId } = caller;

    const route = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(OwnTransactions, route)) {
      // The sign-in must be live all the same.
      await this.db.readAs(userId, async () => {}, { sessionId });
      return next.handle();
    }

    const { method } = context.switchToHttp().getRequest<Request>();
    const open = method === 'GET' || method === 'HEAD' ? 'readAs' : 'writeAs';
    return of(
      await this.db[open](userId, () => lastValueFrom(next.handle()), {
        sessionId,
      }),
    );
  }
}
