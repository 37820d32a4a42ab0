import { tmpdir } from 'node:os';
import {
  type CallHandler,
  type ExecutionContext,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';
import { MAX_IMPORT_BYTES } from '../../../shared/schemas/transfer';
import { ApiError } from '../common/api-error';
import { uploadTooLarge } from './import-errors';

/** Writes the multipart `file` to disk, since a zip's table of contents is at its end. */
export class ImportUploadInterceptor extends FileInterceptor('file', {
  dest: tmpdir(),
  limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}) {
  override async intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<Request>();
    if (Number(request.get('content-length')) > MAX_IMPORT_BYTES)
      throw uploadTooLarge();
    try {
      return await super.intercept(context, next);
    } catch (error) {
      if (error instanceof PayloadTooLargeException) throw uploadTooLarge();
      const isOurDisk = error instanceof Error && 'syscall' in error;
      throw isOurDisk ? error : noFileSent();
    }
  }
}

export const noFileSent = () =>
  ApiError.invalid('file', 'Send one export as multipart form data');
