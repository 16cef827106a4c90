// The base map's colours, muted so that routes stand out.

const light = {
  land: '#E9EFE4',
  builtUp: '#EBECE9',
  green: '#D2E7CD',
  house: '#DFE0DD',
  water: '#C2DBF3',
  street: '#FFFFFF',
  kerb: '#DDE0DC',
  road: '#FFFFFF',
};

const dark: typeof light = {
  land: '#20252A',
  builtUp: '#24282E',
  green: '#203229',
  house: '#2B3037',
  water: '#17293C',
  street: '#31363F',
  kerb: '#22262C',
  road: '#3D434E',
};

export const MAP_COLOURS = { light, dark };
