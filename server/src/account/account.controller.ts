import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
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

  @Delete()
  @OwnTransactions()
  @HttpCode(204)
  delete(@CurrentUserId() userId: string) {
    return this.deleting.delete(userId);
  }
}
