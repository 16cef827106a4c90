// The entry point of the demo page.

import { mount } from '../mount';
import { Stage } from './Stage';
import { askForRide, signInToPortal } from './stageApi';
import '../page.css';
import './stage.css';
import './controls.css';

mount(<Stage />);

// Should the sign-in fail, the portal asks for one itself.
void Promise.allSettled([askForRide(), signInToPortal()]);
