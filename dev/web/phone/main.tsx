// One phone: the app's own screens, with a browser's stand-ins handed in.

import './system';
import { App } from '../../../packages/mobile/App';
import { mount } from '../mount';
import { browserDevice } from './browserDevice';
import { handles } from './handles';
import { Launcher, SystemBars, TrayBanner } from './SystemUi';
import '../fonts.css';
import './phone.css';

window.phone = handles;

mount(
  <>
    <App device={browserDevice} />
    <Launcher />
    <SystemBars />
    <TrayBanner />
  </>
);
