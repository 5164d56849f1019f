import { useState } from 'react';
import { AppRegistry } from 'react-native';
import App from '@/components/App';
import { name } from './app.json';
import { createTabletServices } from './native/services';

function Root() {
    // Android can recreate the activity within one process. Each mount gets its own kernels, with every handle free.
    const [services] = useState(createTabletServices);
    return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
