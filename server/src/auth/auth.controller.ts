import { Body, Controller, HttpCode, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { ZodResponse } from 'nestjs-zod';
import { ExtractJwt } from 'passport-jwt';
import { type Caller, CurrentCaller } from '../common/caller.decorator';
import { CurrentNetwork } from '../common/rate-limit/known-networks';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
import { AuthService } from './auth.service';
import {
  ChangePasswordDto,
  DeletionAnswerDto,
  DeletionQuestionDto,
  ForgotPasswordDto,
  RefreshDto,
  ResetPasswordDto,
  SignedInDto,
  SignInDto,
  SignOutDto,
  SignUpDto,
} from './dto/auth.dto';
import { PasswordsService } from './passwords.service';
import { Public } from './public.decorator';
import { SessionsService } from './sessions.service';

@Controller('auth')
@OwnTransactions()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
    private readonly passwords: PasswordsService,
  ) {}

  @Post('signup')
  @Public()
  @RateLimit({ limit: 100, minutes: 60 })
  @ZodResponse({ status: 201, type: SignedInDto })
  signUp(@Body() body: SignUpDto, @CurrentNetwork() network: string) {
    return this.auth.signUp(body, network);
  }

  @Post('login')
  @Public()
  @RateLimit({ limit: 200, limitPerEmail: 15, minutes: 15 })
  @ZodResponse({ status: 200, type: SignedInDto })
  signIn(@Body() body: SignInDto, @CurrentNetwork() network: string) {
    return this.auth.signIn(body, network);
  }

  @Post('refresh')
  @Public()
  @RateLimit({ limit: 3000, minutes: 15 })
  @ZodResponse({ status: 200, type: SignedInDto })
  refresh(
    @Body() { refreshToken }: RefreshDto,
    @CurrentNetwork() network: string,
  ) {
    return this.sessions.refresh(refreshToken, network);
  }

  @Post('logout')
  @Public()
  @HttpCode(204)
  signOut(@Body() { refreshToken }: SignOutDto, @Req() request: Request) {
    const accessToken = ExtractJwt.fromAuthHeaderAsBearerToken()(request);
    return this.sessions.end({ accessToken, refreshToken });
  }

  @Post('deleted')
  @Public()
  @RateLimit({ limit: 3000, minutes: 15 })
  @ZodResponse({ status: 200, type: DeletionAnswerDto })
  wasDeleted(@Body() { deletionMark }: DeletionQuestionDto) {
    return this.auth.wasDeleted(deletionMark);
  }

  @Post('password')
  @RateLimit({ limit: 10, minutes: 15 })
  @HttpCode(204)
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body() body: ChangePasswordDto,
  ) {
    return this.passwords.change(caller, body);
  }

  @Post('forgot')
  @Public()
  @RateLimit({ limit: 50, limitPerEmail: 5, minutes: 60 })
  @HttpCode(204)
  forgotPassword(@Body() { email }: ForgotPasswordDto) {
    return this.passwords.mailCode(email);
  }

  @Post('reset')
  @Public()
  @RateLimit({ limit: 100, limitPerEmail: 10, minutes: 60 })
  @ZodResponse({ status: 200, type: SignedInDto })
  resetPassword(
    @Body() body: ResetPasswordDto,
    @CurrentNetwork() network: string,
  ) {
    return this.passwords.reset(body, network);
  }
}
