import { createParamDecorator, type ExecutionContext } from '@nestjs/common';

/** Whom an access token speaks for. */
export interface Caller {
  userId: string;
  sessionId: string;
}

/** Undefined on a public route. */
export const callerOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<{ user?: Caller }>().user;

export const CurrentCaller = createParamDecorator((_, context) =>
  callerOf(context),
);

export const CurrentUserId = createParamDecorator(
  (_, context) => callerOf(context)?.userId,
);
