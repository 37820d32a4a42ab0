import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { phoneDevice } from './native/phoneDevice';

const Ladlebook = () => <App device={phoneDevice} />;

AppRegistry.registerComponent(name, () => Ladlebook);
