// The name of this installation. It grants nothing, so it needn't be secret.

import { readPreference, savePreference } from './preferences';

export async function readPushToken(): Promise<string> {
  const saved = await readPreference('pushToken');
  if (saved) return saved;
  const token = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  savePreference('pushToken', token);
  return token;
}
