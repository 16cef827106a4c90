// The entry point of the demo page.

import { mount } from '../mount';
import { DemoPage } from './DemoPage';
import { requestRide, signInToPortal } from './api';
import '../page.css';
import './layout.css';
import './controls.css';

mount(<DemoPage />);

// Should the sign-in fail, the portal asks for one itself.
void Promise.allSettled([requestRide(), signInToPortal()]);
