import '../../src/configureArktype';

import { createRoot } from 'react-dom/client';

import { launchDevice } from './launchDevice';
import { parseSettings } from './settings';
import { Workbench } from './Workbench';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id root');
const root = createRoot(container);
const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device');

// Each device runs in its own frame, so that it has an iPhone's window size.
if (deviceName === null) root.render(<Workbench />);
else void launchDevice(root, deviceName, parseSettings(parameters));
