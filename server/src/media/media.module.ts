import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DiscardedMediaEntity } from './entities/discarded-media.entity';
import { MediaEntity } from './entities/media.entity';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { MediaSweep } from './media.sweep';
import { PhotoFiles } from './photo-files.service';

@Module({
  imports: [TypeOrmModule.forFeature([MediaEntity, DiscardedMediaEntity])],
  controllers: [MediaController],
  providers: [MediaService, PhotoFiles, MediaSweep],
  exports: [MediaService],
})
export class MediaModule {}
