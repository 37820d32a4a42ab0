import { newId } from '../newId';

// A photo is named `/media/<id>` by the server, or `local:<id>` by the phone that took it.
const LOCAL = 'local:';
const ID_LENGTH = 36;
const ANY_NAME = /(?:local:|\/media\/)[\w-]+/g;

export type PhotoSize = 'thumb' | 'full';

export const newLocalName = () => LOCAL + newId();

export const isLocal = (photo: string) => photo.startsWith(LOCAL);

export const urlOf = (photo: string, size: PhotoSize) =>
  size === 'thumb' ? `${photo}?size=thumb` : photo;

export const fileNameOf = (photo: string, size: PhotoSize) =>
  `${photo.slice(-ID_LENGTH)}.${size}.jpg`;

/** Every photo that is named anywhere in some records, whatever their shape. */
export const photosNamedIn = (records: unknown[]): string[] =>
  JSON.stringify(records).match(ANY_NAME) ?? [];
