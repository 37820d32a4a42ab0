import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import pluralize from 'pluralize';
import type { Glyph } from '../../components/base/Icon';
import type { SyncStatus } from '../../hooks/sync/useSyncStatus';
import type { Hue } from '../../theme/palette';

interface Description {
  icon: Glyph;
  hue: Hue;
  /** For the indicator. */
  brief: string;
  title: string;
  message: string;
}

const changes = (count: number) => pluralize('change', count, true);

export function describeStatus(status: SyncStatus): Description {
  const { online, problem, unsent, refused, loaded } = status;
  if (refused > 0) {
    return {
      icon: CloudAlert,
      hue: 'danger',
      brief: `${refused} to fix`,
      title: `The server refused ${changes(refused)}`,
      message:
        'What it refused stays on this phone until you fix or discard it.',
    };
  }
  if (!online) {
    return {
      icon: CloudOff,
      hue: 'info',
      brief: unsent > 0 ? `${unsent} waiting` : 'Offline',
      title: 'You’re offline',
      message:
        'Keep cooking. Your changes are safe on this phone, and sync when the connection is back.',
    };
  }
  if (problem) {
    return {
      icon: CloudAlert,
      hue: 'warning',
      brief: 'Not synced',
      title: 'Syncing didn’t work',
      message: problem,
    };
  }
  if (unsent > 0) {
    return {
      icon: CloudUpload,
      hue: 'info',
      brief: `${unsent} waiting`,
      title: `Sending ${changes(unsent)}`,
      message: 'Your changes are safe on this phone meanwhile.',
    };
  }
  if (!loaded) {
    return {
      icon: CloudDownload,
      hue: 'info',
      brief: 'Syncing',
      title: 'Fetching your collection',
      message: 'It will all be on this phone, also for use offline.',
    };
  }
  return {
    icon: CloudCheck,
    hue: 'success',
    brief: 'Synced',
    title: 'Everything is synced',
    message: 'Your collection is on the server and on this phone.',
  };
}
