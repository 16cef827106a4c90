// Stands in for the parts of Google's Maps JavaScript API that the portal uses,
// following @types/google.maps. It runs in the page and draws nothing: what the
// portal asked for is left in `window.drawn`.

export function installGoogleMaps() {
  const drawn = (window.drawn = new Set());

  class Drawable {
    listeners = {};
    constructor(kind, options) {
      Object.assign(this, { kind, options: { ...options } });
      drawn.add(this);
    }
    setOptions = options => Object.assign(this.options, options);
    setMap = map => (map ? drawn.add(this) : drawn.delete(this));
    setPosition = position => this.setOptions({ position });
    setDraggable = draggable => this.setOptions({ draggable });
    setPath = path => this.setOptions({ path });
    getPath = () => this.options.path;
    fitBounds = bounds => this.setOptions({ bounds });
  }

  const maps = {
    importLibrary: async () => maps,
    Settings: { getInstance: () => ({}) },
    Point: DOMPoint,
    Marker: Drawable.bind(null, 'marker'),
    Polyline: Drawable.bind(null, 'line'),
    Map: class extends Drawable {
      constructor(_element, options) {
        super('map', options);
      }
    },
    event: {
      addListener(target, name, listener) {
        target.listeners[name] = listener;
        return { remove: () => (target.listeners[name] = undefined) };
      },
      clearInstanceListeners: target => (target.listeners = {}),
    },
  };
  window.google = { maps };
}
