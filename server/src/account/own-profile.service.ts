import { Injectable } from '@nestjs/common';
import type { Profile, ProfileUpdate } from '../../../shared/schemas/profile';
import { ownProfileJson } from '../auth/own-profile.sql';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { violatedConstraint } from '../database/database-errors';
import { mediaIdIn, photoMissing } from '../media/media-url';
import { MediaService } from '../media/media.service';
import { ProfileEntity } from './entities/profile.entity';

@Injectable()
export class OwnProfileService {
  constructor(
    private readonly db: Database,
    private readonly media: MediaService,
  ) {}

  async get(id: string): Promise<Profile> {
    const { profile } = await this.db.one<{ profile: Profile }>(
      `SELECT ${ownProfileJson('$1')} AS profile`,
      [id],
    );
    return profile;
  }

  async update(
    id: string,
    { avatarUrl, diet, ...fields }: ProfileUpdate,
  ): Promise<Profile> {
    const profiles = this.db.repository(ProfileEntity);
    const stored = await profiles.findOneBy({ id });
    // The account was deleted while this request waited its turn.
    if (!stored) throw ApiError.sessionEnded();

    const avatarId =
      avatarUrl === undefined
        ? stored.avatarId
        : mediaIdIn(avatarUrl, 'avatarUrl');
    await profiles
      .update({ id }, { ...fields, avatarId, diet: diet === '' ? null : diet })
      .catch(explain);
    if (avatarId !== stored.avatarId)
      await this.media.release([stored.avatarId]);
    return this.get(id);
  }
}

function explain(error: unknown): never {
  switch (violatedConstraint(error)) {
    case 'profiles_username_key':
      throw new ApiError(
        409,
        'username_taken',
        'That username is taken',
        'username',
      );
    case 'profiles_avatar_fkey':
      throw photoMissing('avatarUrl');
    default:
      throw error;
  }
}
