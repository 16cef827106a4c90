// Phones on one page share the browser's storage, so each keeps to its own
// keys. A phone is known by the name of its frame.

const shared = window.localStorage;

export function storageOf(area: 'app' | 'secure' | 'system'): Storage {
  const prefix = `${window.name || 'phone'}/${area}/`;
  const keys = () => Object.keys(shared).filter(key => key.startsWith(prefix));
  return {
    get length() {
      return keys().length;
    },
    key: index => keys()[index]?.slice(prefix.length) ?? null,
    getItem: key => shared.getItem(prefix + key),
    setItem: (key, value) => shared.setItem(prefix + key, value),
    removeItem: key => shared.removeItem(prefix + key),
    clear: () => keys().forEach(key => shared.removeItem(key)),
  };
}
