// Google's map in our colours, without the shops and sights.

import { MAP_INKS } from '@shiftline/shared/look/mapInks';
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
  const inks = MAP_INKS[scheme];
  return [
    paint('all', 'geometry', inks.land),
    paint('all', 'labels.text.fill', palettes[scheme].muted),
    paint('all', 'labels.text.stroke', inks.land),
    paint('landscape.man_made', 'geometry.fill', inks.builtUp),
    paint('landscape.man_made', 'geometry.stroke', inks.house),
    paint('poi.park', 'geometry', inks.green),
    paint('road', 'geometry.fill', inks.road),
    paint('road', 'geometry.stroke', inks.kerb),
    paint('road.local', 'geometry.fill', inks.street),
    paint('transit.line', 'geometry', inks.house),
    paint('water', 'geometry', inks.water),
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
