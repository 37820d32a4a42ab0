import type { Visibility } from '../../shared/schemas/recipe';
import { SwitchRow } from '../controls/SwitchRow';

interface Props {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

const HINTS = {
  private:
    'Only you see it now. Public means your friends see it, tips included.',
  public: 'Your friends see it, tips included. Nobody else does.',
};

export function VisibilitySwitch({ value, onChange }: Props) {
  return (
    <SwitchRow
      label="Public to friends"
      hint={HINTS[value]}
      value={value === 'public'}
      onChange={isPublic => onChange(isPublic ? 'public' : 'private')}
    />
  );
}
