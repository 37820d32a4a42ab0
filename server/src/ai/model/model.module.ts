import { Module } from '@nestjs/common';
import { ModelQueue } from './model-queue';
import { ModelService } from './model.service';

@Module({
  providers: [ModelQueue, ModelService],
  exports: [ModelService],
})
export class ModelModule {}
