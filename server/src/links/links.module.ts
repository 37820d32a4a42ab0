import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module';
import { LinksController } from './links.controller';
import { LinksService } from './links.service';

@Module({
  imports: [AiModule],
  controllers: [LinksController],
  providers: [LinksService],
})
export class LinksModule {}
