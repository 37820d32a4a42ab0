import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { TextFieldProps } from './TextField';

/** The label, keyboard and autofill hint of each field that several forms ask for. */
export const accountFields = {
  displayName: {
    label: 'Display name',
    icon: UserRound,
    autoComplete: 'name',
    autoCapitalize: 'words',
  },
  email: {
    label: 'E-mail address',
    icon: Mail,
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  password: {
    label: 'Password',
    icon: LockKeyhole,
    autoComplete: 'current-password',
  },
  newPassword: {
    label: 'New password',
    hint: 'At least 8 characters',
    icon: LockKeyhole,
    autoComplete: 'new-password',
  },
} satisfies Record<string, TextFieldProps>;
