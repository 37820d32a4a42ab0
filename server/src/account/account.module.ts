import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaModule } from '../media/media.module';
import { AccountController } from './account.controller';
import { DeleteAccountService } from './delete-account.service';
import { ProfileEntity } from './entities/profile.entity';
import { OwnProfileService } from './own-profile.service';

@Module({
  imports: [TypeOrmModule.forFeature([ProfileEntity]), MediaModule],
  controllers: [AccountController],
  providers: [OwnProfileService, DeleteAccountService],
})
export class AccountModule {}
