const REFERENCES = [
  ['recipes', 'photo_id'],
  ['recipes', 'source_image_id'],
  ['lost_versions', 'photo_id'],
  ['lost_versions', 'source_image_id'],
  ['profiles', 'avatar_id'],
];

/** SQL over `media` for whether anything names the photo. */
export const IS_IN_USE = `(${REFERENCES.map(
  ([table, column]) =>
    `EXISTS (SELECT FROM ${table} WHERE ${column} = media.id)`,
).join(' OR ')})`;
