// Whether the server is out of reach.

import { useSession } from '../context/SessionContext';
import { useStore } from './useStore';

export function useOffline(): boolean {
  return !useStore(useSession().reachable);
}
