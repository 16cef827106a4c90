// The portal, with the town's map handed in.

import { App } from '../../../packages/portal/src/App';
import { TownMap } from '../map/TownMap';
import { mount } from '../mount';

mount(<App map={TownMap} />);
