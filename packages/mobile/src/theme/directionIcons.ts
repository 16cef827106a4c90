// The icon of each direction of travel.

import Factory from 'lucide-react-native/icons/factory';
import House from 'lucide-react-native/icons/house';

export const directionIcons = { to_work: Factory, to_home: House };
