import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PageQueryDto } from '../common/paging';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import {
  FriendshipAnswerDto,
  FriendshipDto,
  FriendshipPageDto,
  UsernameDto,
} from './dto/friends.dto';
import { FriendshipsService } from './friendships.service';
import { ProfilesService } from './profiles.service';

@Controller('friendships')
export class FriendshipsController {
  constructor(
    private readonly friendships: FriendshipsService,
    private readonly profiles: ProfilesService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: FriendshipPageDto })
  list(@CurrentUserId() userId: string, @Query() query: PageQueryDto) {
    return this.friendships.page(userId, query);
  }

  @Post()
  @RateLimit({ limit: 100, minutes: 60 })
  @ZodResponse({ status: 201, type: FriendshipDto })
  async request(
    @CurrentUserId() userId: string,
    @Body() { username }: UsernameDto,
  ) {
    const cook = await this.profiles.named(username);
    return this.friendships.request(userId, cook.id);
  }

  @Patch(':id')
  @ZodResponse({ status: 200, type: FriendshipDto })
  answer(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() answer: FriendshipAnswerDto,
  ) {
    return this.friendships.answer(userId, id, answer);
  }

  @Delete(':id')
  @HttpCode(204)
  end(@IdParam() id: string) {
    return this.friendships.end(id);
  }
}
