import { rm } from 'node:fs/promises';
import {
  Controller,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUserId } from '../common/caller.decorator';
import { answerLongCall, LongCall } from '../common/long-call';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { ImportReportDto } from './dto/imports.dto';
import {
  ImportUploadInterceptor,
  noFileSent,
} from './import-upload.interceptor';
import { ImportsService } from './imports.service';

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post()
  @LongCall()
  @RateLimit({ limit: 120, minutes: 60 })
  @UseInterceptors(new ImportUploadInterceptor())
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      properties: { file: { type: 'string', format: 'binary' } },
      required: ['file'],
    },
  })
  @ApiOkResponse({ type: ImportReportDto })
  async import(
    @CurrentUserId() userId: string,
    @Res() response: Response,
    @UploadedFile() file?: Express.Multer.File,
  ) {
    if (!file) throw noFileSent();
    try {
      await answerLongCall(response, call =>
        this.imports.import(userId, file, call),
      );
    } finally {
      await rm(file.path, { force: true });
    }
  }
}
