import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import { ApiError } from './api-error';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const MAX_BODY_VALUES = 50_000;

export function acceptJsonBodies(app: NestExpressApplication) {
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  app.use(refuseCrowdedBody);
}

/** A schema checks every item of a list before its length, which would take seconds on a million. */
function refuseCrowdedBody(request: Request, _: Response, next: NextFunction) {
  const values: unknown[] = [request.body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) {
      if (values.push(child) > MAX_BODY_VALUES) {
        throw new ApiError(413, 'too_large', 'That has too many items to send');
      }
    }
  }
  next();
}
