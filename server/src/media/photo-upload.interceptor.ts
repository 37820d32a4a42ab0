import {
  type CallHandler,
  type ExecutionContext,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';
import { PHOTO_LIMITS } from '../../../shared/schemas/media';
import { ApiError } from '../common/api-error';
import { photoTooLarge } from './prepare-photo';

const MULTIPART_FRAMING_BYTES = 64 * 1024;

/** Reads the multipart `file` into memory. A body that says it is too large isn't waited for. */
export class PhotoUploadInterceptor extends FileInterceptor('file', {
  limits: {
    fileSize: PHOTO_LIMITS.bytes,
    files: 1,
    fields: 10,
    fieldSize: 1024,
  },
}) {
  override async intercept(context: ExecutionContext, next: CallHandler) {
    const { headers } = context.switchToHttp().getRequest<Request>();
    if (
      Number(headers['content-length']) >
      PHOTO_LIMITS.bytes + MULTIPART_FRAMING_BYTES
    ) {
      throw photoTooLarge();
    }
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? photoTooLarge()
        : noPhotoSent();
    }
  }
}

export const noPhotoSent = () =>
  ApiError.invalid('file', 'Send one photo as multipart form data');
