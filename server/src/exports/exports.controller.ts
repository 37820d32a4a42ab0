import { Controller, Get, Logger, Res } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUserId } from '../common/caller.decorator';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
import { ExportsService } from './exports.service';
import { ZipWriter } from './zip-writer';

@Controller('me/export')
export class ExportsController {
  private readonly logger = new Logger(ExportsController.name);

  constructor(private readonly exporter: ExportsService) {}

  @Get()
  @OwnTransactions()
  @RateLimit({ limit: 20, minutes: 60 })
  @ApiProduces('application/zip')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async download(@CurrentUserId() userId: string, @Res() response: Response) {
    response.attachment('ladlebook.zip');
    try {
      await this.exporter.write(userId, new ZipWriter(response));
    } catch (err) {
      if (!response.destroyed) this.logger.error({ err }, 'Export failed');
      // The status has gone out, so only a broken connection can say that the zip isn't whole.
      response.destroy();
    }
  }
}
