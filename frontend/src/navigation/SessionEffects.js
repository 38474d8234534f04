import { useEffect } from 'react';
import { preloadCanvas } from '../components/canvas';
import { PupilSession } from '../components/classroom';
import { RoomInvitationListener } from '../components/rooms';
import { useCanvasRecovery } from '../hooks/useCanvasRecovery';
import { useDownloadRefresh } from '../hooks/useDownloadRefresh';
import { useProfileRefresh } from '../hooks/useProfileRefresh';
import { usePendingRoute } from '../stores/pendingRoute';

/** Background work that runs for as long as `user` is the active user. */
export function SessionEffects({ user }) {
  useProfileRefresh(user.id);
  useDownloadRefresh(user);
  useCanvasRecovery(user.id);
  usePendingRoute(user.id);
  useEffect(() => {
    preloadCanvas();
  }, []);
  return (
    <>
      {user.kind === 'child' && <RoomInvitationListener child={user} />}
      {user.classId && <PupilSession pupil={user} />}
    </>
  );
}
