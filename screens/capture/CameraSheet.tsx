import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TopLayer } from '../../components/overlays/TopLayer';
import { CameraView, type CameraViewProps } from './camera/CameraView';

/** The camera over whatever screen is open. Render it only while it is wanted. */
export function CameraSheet(props: CameraViewProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={useReducedMotion() ? 'none' : 'slide'}
      onRequestClose={props.onClose}
    >
      <CameraView {...props} />
      <TopLayer />
    </Modal>
  );
}
