import type { Device } from '../../services/device/Device';
import { MemoryDevice } from '../device/MemoryDevice';

/** An online phone with its storage in memory, whose other parts only note their calls. */
export function quietDevice(apiUrl: string): Device {
  const memory = new MemoryDevice(apiUrl);
  memory.connected.set(true);
  const answering = (answer?) => jest.fn().mockResolvedValue(answer);

  return {
    ...memory,
    alarms: {
      access: answering('granted'),
      requestAccess: answering(),
      openSettings: answering(),
      schedule: answering(),
      cancel: answering(),
      cancelAll: answering(),
    },
    camera: { requestAccess: answering('granted'), Viewfinder: () => null },
    documents: { pick: answering(null) },
    gallery: { pickPhoto: answering(null) },
    haptics: { tap: jest.fn(), buzz: jest.fn() },
    links: { initial: answering(null), watch: () => jest.fn() },
    locale: { languageTag: 'en-IE', currency: 'EUR' },
    screen: { keepAwake: jest.fn(() => jest.fn()) },
    share: { text: answering(), file: answering() },
    openSettings: answering(),
    hideSplash: answering(),
  };
}
