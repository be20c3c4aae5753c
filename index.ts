import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { homeWidget } from './src/widget/homeWidget';

registerRootComponent(App);
homeWidget?.register();
