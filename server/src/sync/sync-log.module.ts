import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SyncChangeEntity } from './entities/sync-change.entity';
import { SyncLog } from './sync-log.service';

@Module({
  imports: [TypeOrmModule.forFeature([SyncChangeEntity])],
  providers: [SyncLog],
  exports: [SyncLog],
})
export class SyncLogModule {}
