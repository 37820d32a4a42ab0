import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { describeError } from './describe-error';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost) {
    const response = host.switchToHttp().getResponse<Response>();
    const body = describeError(error);
    // Half a download must not look like a whole one.
    if (response.headersSent) response.destroy();
    else response.status(body.statusCode).type('json').json(body);
  }
}
