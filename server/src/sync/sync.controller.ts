import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../common/caller.decorator';
import { SyncPageDto, SyncQueryDto } from './dto/sync.dto';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ type: SyncPageDto.Output })
  pull(@CurrentUserId() userId: string, @Query() query: SyncQueryDto) {
    return this.sync.page(userId, query);
  }
}
