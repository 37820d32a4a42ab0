/** A part of the account's data that screens watch. Categories count as `recipes`. */
export type Topic =
  'recipes' | 'menus' | 'profile' | 'queue' | { shelf: string };

export type Announce = (topic: Topic) => void;
