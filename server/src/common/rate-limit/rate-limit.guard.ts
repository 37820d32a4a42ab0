import { type ExecutionContext, Inject, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import {
  ThrottlerGuard,
  type ThrottlerLimitDetail,
  type ThrottlerRequest,
} from '@nestjs/throttler';
import type { Response } from 'express';
import pluralize from 'pluralize';
import type { Settings } from '../../settings/settings';
import { ApiError } from '../api-error';
import type { Caller } from '../caller.decorator';

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  @Inject() private readonly config!: ConfigService<Settings, true>;

  protected override async getTracker(request: { user?: Caller }) {
    return request.user?.userId ?? super.getTracker(request);
  }

  protected override handleRequest(request: ThrottlerRequest) {
    const scale = this.config.get('RATE_LIMIT_SCALE', { infer: true });
    return super.handleRequest({
      ...request,
      limit: Math.ceil(request.limit * scale),
    });
  }

  protected override throwThrottlingException(
    context: ExecutionContext,
    { timeToBlockExpire: seconds }: ThrottlerLimitDetail,
  ): never {
    context
      .switchToHttp()
      .getResponse<Response>()
      .setHeader('Retry-After', seconds);
    const wait = pluralize('minute', Math.ceil(seconds / 60), true);
    throw new ApiError(
      429,
      'rate_limited',
      `Too many tries. Try again in ${wait}`,
    );
  }
}
