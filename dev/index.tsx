import { registerRootComponent } from 'expo';

import { DevShell } from './controls/DevShell';
import { createDevEnvironment } from './environment';

const environment = createDevEnvironment();

registerRootComponent(() => <DevShell environment={environment} />);
