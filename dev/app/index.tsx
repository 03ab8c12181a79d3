import { registerRootComponent } from 'expo';
import { App } from '../../mobile/src/App';
import { GpsPanel } from './GpsPanel';
import { switchableLocation } from './switchableLocation';

const services = { location: switchableLocation };

function DevelopmentApp() {
  return (
    <>
      <App services={services} />
      <GpsPanel />
    </>
  );
}

registerRootComponent(DevelopmentApp);
