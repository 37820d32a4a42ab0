import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../common/caller.decorator';
import { JsonTextResponse } from '../recipes/reading/json-text';
import { SyncPageDto, SyncQueryDto } from './dto/sync.dto';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @JsonTextResponse(SyncPageDto)
  pull(@CurrentUserId() userId: string, @Query() query: SyncQueryDto) {
    return this.sync.page(userId, query);
  }
}
