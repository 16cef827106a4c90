// Runs the work of one key in order, and that of different keys side by side.

export function keyedQueue() {
  const lastOf = new Map<string, Promise<unknown>>();
  return async <Result>(key: string, work: () => Promise<Result>) => {
    const own = (lastOf.get(key) ?? Promise.resolve()).then(work, work);
    lastOf.set(key, own);
    try {
      return await own;
    } finally {
      if (lastOf.get(key) === own) lastOf.delete(key);
    }
  };
}
