import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './device/browserDevice';

// A phone has its fonts offline too.
document.fonts.forEach(font => font.load());

createRoot(document.getElementById('root')!).render(
  <App device={browserDevice} />,
);
