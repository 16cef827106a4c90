// Google's map in our colours, without the shops and sights.

import { MAP_COLOURS } from '@shiftline/shared/look/mapColours';
import { palettes, type ColourScheme } from '@shiftline/shared/look/tokens';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType: string, elementType: string) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

function styleFor(scheme: ColourScheme) {
  const colours = MAP_COLOURS[scheme];
  return [
    paint('all', 'geometry', colours.land),
    paint('all', 'labels.text.fill', palettes[scheme].muted),
    paint('all', 'labels.text.stroke', colours.land),
    paint('landscape.man_made', 'geometry.fill', colours.builtUp),
    paint('landscape.man_made', 'geometry.stroke', colours.house),
    paint('poi.park', 'geometry', colours.green),
    paint('road', 'geometry.fill', colours.road),
    paint('road', 'geometry.stroke', colours.kerb),
    paint('road.local', 'geometry.fill', colours.street),
    paint('transit.line', 'geometry', colours.house),
    paint('water', 'geometry', colours.water),
    hide('poi', 'labels'),
    hide('road', 'labels.icon'),
    // A public bus stop could be mistaken for one of ours.
    hide('transit', 'labels'),
  ];
}

export const GOOGLE_STYLES = {
  light: styleFor('light'),
  dark: styleFor('dark'),
};
