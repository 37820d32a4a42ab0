import { isoTime } from '../database/sql';

/** SQL for the Profile, as JSON, of the user whose id the given SQL names. */
export const ownProfileJson = (userId: string) => `(
  SELECT json_build_object(
    'id', id, 'username', username, 'displayName', display_name,
    'avatarUrl', '/media/' || avatar_id, 'currency', currency, 'diet', diet,
    'avoidFoods', avoid_foods, 'unitSystem', unit_system, 'createdAt', ${isoTime('created_at')})
  FROM profiles WHERE id = ${userId})`;
