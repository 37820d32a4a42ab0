import { Body, Controller, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUserId } from '../common/caller.decorator';
import { answerLongCall, LongCall } from '../common/long-call';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { LinkDraftDto, LinkRequestDto } from './dto/link.dto';
import { LinksService } from './links.service';

@Controller('ai/link')
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Post()
  @LongCall()
  @RateLimit({ limit: 600, minutes: 60 })
  @ApiOkResponse({
    type: LinkDraftDto,
    description: 'The draft, or {"none":true} for a page without a recipe',
  })
  read(
    @CurrentUserId() userId: string,
    @Body() { url }: LinkRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(
      response,
      async call =>
        (await this.links.read(url, { ...call, userId })) ?? { none: true },
    );
  }
}
