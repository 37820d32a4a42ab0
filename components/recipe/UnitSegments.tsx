import { memo } from 'react';
import { useProfile } from '../../hooks/profile/useProfile';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { Segments } from '../controls/Segments';
import { useToastOnError } from '../overlays/Toast';

const UNIT_SYSTEMS = [
  { value: 'asWritten', label: 'As written' },
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
] as const;

/** The cook's preference for how amounts show, in every recipe. */
export const UnitSegments = memo(function UnitSegments() {
  const updateProfile = useUpdateProfile();
  const toastOnError = useToastOnError();
  return (
    <Segments
      label="Units"
      options={UNIT_SYSTEMS}
      value={useProfile().unitSystem}
      onChange={unitSystem =>
        updateProfile.mutate({ unitSystem }, toastOnError)
      }
    />
  );
});
