import { useState } from 'react';
import { useSession } from '../context/SessionContext.js';

/** A sync that the user asked for, with its progress. */
export default function useRefresh() {
  const { sync } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    setIsRefreshing(true);
    await sync.synchronize();
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
