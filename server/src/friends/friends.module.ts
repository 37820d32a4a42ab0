import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaModule } from '../media/media.module';
import { RecipesModule } from '../recipes/recipes.module';
import { CopiesController } from './copies.controller';
import { CopiesService } from './copies.service';
import { FriendshipEntity } from './entities/friendship.entity';
import { FeedController } from './feed.controller';
import { FeedService } from './feed.service';
import { FriendshipsController } from './friendships.controller';
import { FriendshipsService } from './friendships.service';
import { ProfilesController } from './profiles.controller';
import { ProfilesService } from './profiles.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([FriendshipEntity]),
    MediaModule,
    RecipesModule,
  ],
  controllers: [
    FriendshipsController,
    ProfilesController,
    FeedController,
    CopiesController,
  ],
  providers: [FriendshipsService, ProfilesService, FeedService, CopiesService],
})
export class FriendsModule {}
