import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { AiController } from './ai.controller';
import { Inventor } from './inventing/inventor.service';
import { TastesService } from './inventing/tastes.service';
import { ModelModule } from './model/model.module';
import { NoteReader } from './reading/note-reader.service';
import { PageReader } from './reading/page-reader.service';

@Module({
  imports: [ModelModule, MediaModule],
  controllers: [AiController],
  providers: [Inventor, NoteReader, PageReader, TastesService],
  exports: [ModelModule, PageReader, TastesService],
})
export class AiModule {}
