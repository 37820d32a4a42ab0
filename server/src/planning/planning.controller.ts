import { Body, Controller, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUserId } from '../common/caller.decorator';
import { answerLongCall, LongCall } from '../common/long-call';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import {
  PlanDto,
  PlanRequestDto,
  PriceDto,
  PriceRequestDto,
  ReplaceRequestDto,
} from './dto/planning.dto';
import { PlanningService } from './planning.service';

@Controller('ai/menu')
@RateLimit({ limit: 300, minutes: 60 })
export class PlanningController {
  constructor(private readonly planning: PlanningService) {}

  @Post()
  @LongCall()
  @ApiOkResponse({ type: PlanDto })
  plan(
    @CurrentUserId() userId: string,
    @Body() body: PlanRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, call =>
      this.planning.plan(body, { ...call, userId }),
    );
  }

  @Post('replace')
  @LongCall()
  @ApiOkResponse({ type: PlanDto })
  replace(
    @CurrentUserId() userId: string,
    @Body() body: ReplaceRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, call =>
      this.planning.replace(body, { ...call, userId }),
    );
  }

  @Post('price')
  @LongCall()
  @ApiOkResponse({ type: PriceDto })
  price(
    @CurrentUserId() userId: string,
    @Body() body: PriceRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, call =>
      this.planning.price(body, { ...call, userId }),
    );
  }
}
