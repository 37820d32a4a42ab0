import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module';
import { LinksController } from './links.controller';
import { LinksService } from './links.service';
import { PageThread } from './thread/page-thread';

@Module({
  imports: [AiModule],
  controllers: [LinksController],
  providers: [
    LinksService,
    { provide: PageThread, useFactory: () => new PageThread() },
  ],
})
export class LinksModule {}
