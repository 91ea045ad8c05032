import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativeServices } from './src/lib/services/native';

function Root() {
  return <App services={nativeServices} />;
}

nativeServices.crashReporter.start();
registerRootComponent(Root);
