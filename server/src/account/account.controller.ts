import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Res,
} from '@nestjs/common';
import type { Response } from 'express';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { answerLongCall, LongCall } from '../common/long-call';
import { DeleteAccountService } from './delete-account.service';
import { ProfileDto, ProfileUpdateDto } from './dto/account.dto';
import { OwnProfileService } from './own-profile.service';

@Controller('me')
export class AccountController {
  constructor(
    private readonly profile: OwnProfileService,
    private readonly deleting: DeleteAccountService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: ProfileDto })
  get(@CurrentUserId() userId: string) {
    return this.profile.get(userId);
  }

  @Patch()
  @ZodResponse({ status: 200, type: ProfileDto })
  update(@CurrentUserId() userId: string, @Body() update: ProfileUpdateDto) {
    return this.profile.update(userId, update);
  }

  /** A large account takes longer than the app waits in silence. Hanging up doesn't stop it. */
  @Delete()
  @HttpCode(204)
  @LongCall()
  delete(@CurrentUserId() userId: string, @Res() response: Response) {
    return answerLongCall(response, async () => {
      await this.deleting.delete(userId);
      return {};
    });
  }
}
