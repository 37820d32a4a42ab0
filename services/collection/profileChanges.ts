import type { Profile, ProfileUpdate } from '../../shared/schemas/profile';

/** The fields of `wanted` that `profile` doesn't have yet. */
export const profileChanges = (
  profile: Profile,
  wanted: ProfileUpdate,
): ProfileUpdate =>
  Object.fromEntries(
    Object.entries(wanted).filter(
      ([field, value]) =>
        value !== undefined &&
        JSON.stringify(value) !==
          JSON.stringify(profile[field as keyof Profile]),
    ),
  );
