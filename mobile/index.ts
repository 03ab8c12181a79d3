import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceLocation } from './src/lib/location/deviceLocation';

const services = { location: deviceLocation };

registerRootComponent(() => createElement(App, { services }));
