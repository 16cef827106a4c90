// The town's colours: those of the real map, and a few of its own.

import { MAP_COLOURS } from '@shiftline/shared/look/mapColours';

const light = {
  ...MAP_COLOURS.light,
  works: '#E2E2EA',
  hall: '#D2D3DF',
  name: '#7A828D',
  greenName: '#5C8660',
  waterName: '#5B86B0',
};

const dark: typeof light = {
  ...MAP_COLOURS.dark,
  works: '#2A2D38',
  hall: '#353947',
  name: '#858E9C',
  greenName: '#5F8A6D',
  waterName: '#587FA6',
};

export const COLOURS = { light, dark };
export type ColourName = keyof typeof light;
