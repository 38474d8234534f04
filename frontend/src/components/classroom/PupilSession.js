import { useAssignmentDownloads } from '../../hooks/useAssignments';
import { usePupilConnection } from '../../hooks/usePupilConnection';
import { PensDownOverlay } from './PensDownOverlay';

/** Mounted beside the navigator for as long as `pupil` is the active user. */
export function PupilSession({ pupil }) {
  useAssignmentDownloads();
  const { arePensDown } = usePupilConnection(pupil.id);
  return arePensDown ? <PensDownOverlay avatarId={pupil.avatar} /> : null;
}
