import type { Device } from '../../../services/device/Device';
import { alarms } from './alarms';
import { camera } from './camera';
import { files } from './files';
import { keychain } from './keychain';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { openSettings } from './openSettings';
import { documents, gallery } from './pickers';
import { screen } from './screen';
import { share } from './share';
import { storage } from './storage';

/** A browser's nearest match for each ability of a phone. */
export const browserDevice: Device = {
  apiUrl: `${location.origin}/api`,
  alarms,
  camera,
  documents,
  files,
  gallery,
  keychain,
  links,
  locale,
  network,
  openSettings,
  screen,
  share,
  storage,
  haptics: { tap() {}, buzz() {} },
  hideSplash: async () => {},
};
