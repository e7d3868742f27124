import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { App } from '../mobile/src/App';
import { createDevelopmentServices } from './fakes/createDevelopmentServices';
import { LOOPBACK_HOST } from './settings';

const services = createDevelopmentServices(process.env.EXPO_PUBLIC_BACKEND_HOST ?? LOOPBACK_HOST);

registerRootComponent(() => <App services={services} />);
