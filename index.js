import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createPhoneServices } from './services/phoneServices';

const services = createPhoneServices();
const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
