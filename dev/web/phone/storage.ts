// Phones on one page share the tab's storage, so each keeps to its own
// keys. A phone is known by the name of its frame.

const shared = window.sessionStorage;

export function storageOf(
  area: 'app' | 'secure' | 'system',
  phoneName = window.name || 'phone'
): Storage {
  const prefix = `${phoneName}/${area}/`;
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
