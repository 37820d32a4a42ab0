import BellOff from 'lucide-react-native/icons/bell-off';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/states/Banner';
import { useDevice } from '../../contexts/DeviceContext';
import { useAlarmAccess } from '../../hooks/cook/useAlarmAccess';

const NOTICES = {
  denied: {
    title: 'Timers alert you only while Ladlebook is open',
    action: 'Allow notifications',
  },
  inexact: {
    title: 'Timers may ring late while Ladlebook is closed',
    action: 'Allow alarms',
  },
};

/** Says so when the phone won't ring a timer on time. */
export function AlarmNotice() {
  const { alarms } = useDevice();
  const access = useAlarmAccess();
  if (!access || access === 'granted') return null;

  const { title, action } = NOTICES[access];
  return (
    <Banner hue="warning" icon={BellOff} title={title}>
      <Button
        label={action}
        variant="link"
        onPress={() => alarms.openSettings()}
      />
    </Banner>
  );
}
