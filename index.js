import { AppRegistry } from 'react-native';
import App from '@/components/App';
import { name } from './app.json';
import { createTabletServices } from './native/services';

const services = createTabletServices();

function Root() {
    return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
