import { Body, Controller, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUserId } from '../common/caller.decorator';
import { answerLongCall, LongCall } from '../common/long-call';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import {
  AiDraftDto,
  DishRequestDto,
  FridgeRequestDto,
  IdeasDto,
  ScanRequestDto,
  SuggestRequestDto,
} from './dto/ai.dto';
import { Inventor } from './inventing/inventor.service';
import { NoteReader } from './reading/note-reader.service';

@Controller('ai')
@RateLimit({ limit: 300, minutes: 60 })
export class AiController {
  constructor(
    private readonly notes: NoteReader,
    private readonly inventor: Inventor,
  ) {}

  @Post('scan')
  @LongCall()
  @ApiOkResponse({ type: AiDraftDto })
  scan(
    @CurrentUserId() userId: string,
    @Body() { mediaId }: ScanRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, call =>
      this.notes.read(mediaId, { ...call, userId }),
    );
  }

  @Post('fridge')
  @LongCall()
  @ApiOkResponse({ type: AiDraftDto })
  fridge(
    @CurrentUserId() userId: string,
    @Body() body: FridgeRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, call =>
      this.inventor.fromFridge(body, { ...call, userId }),
    );
  }

  @Post('recipe')
  @LongCall()
  @ApiOkResponse({ type: AiDraftDto })
  recipe(
    @CurrentUserId() userId: string,
    @Body() body: DishRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, call =>
      this.inventor.recipeFor(body, { ...call, userId }),
    );
  }

  @Post('suggest')
  @LongCall()
  @ApiOkResponse({ type: IdeasDto })
  suggest(
    @CurrentUserId() userId: string,
    @Body() body: SuggestRequestDto,
    @Res() response: Response,
  ) {
    return answerLongCall(response, async call => ({
      items: await this.inventor.suggest(body, { ...call, userId }),
      nextCursor: null,
    }));
  }
}
