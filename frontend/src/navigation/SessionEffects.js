import { useEffect } from 'react';
import { preloadCanvas } from '../components/canvas';
import { useProfileRefresh } from '../hooks/useProfileRefresh';

/** Background work that runs for as long as `user` is the active user. */
export function SessionEffects({ user }) {
  useProfileRefresh(user.id);
  useEffect(() => {
    preloadCanvas();
  }, []);
  return null;
}
