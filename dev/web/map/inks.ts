// The map's colours, quiet enough for a route to stand out on them.

const light = {
  land: '#E9EFE4',
  builtUp: '#EBECE9',
  green: '#D2E7CD',
  works: '#E2E2EA',
  hall: '#D2D3DF',
  house: '#DFE0DD',
  water: '#C2DBF3',
  street: '#FFFFFF',
  kerb: '#DDE0DC',
  road: '#FFFFFF',
  name: '#7A828D',
  greenName: '#5C8660',
  waterName: '#5B86B0',
};

const dark: typeof light = {
  land: '#20252A',
  builtUp: '#24282E',
  green: '#203229',
  works: '#2A2D38',
  hall: '#353947',
  house: '#2B3037',
  water: '#17293C',
  street: '#31363F',
  kerb: '#22262C',
  road: '#3D434E',
  name: '#858E9C',
  greenName: '#5F8A6D',
  waterName: '#587FA6',
};

export const INKS = { light, dark };
export type Ink = keyof typeof light;
