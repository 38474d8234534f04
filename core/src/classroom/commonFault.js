import { FAULTS } from '../coaching/index.js';
import { getSum } from '../geometry/index.js';

/**
 * Returns `{faultId, pupilCount}` for the fault that the most pupils made, or null if none did.
 * `faultCountsByPupil` has one `{[faultId]: count}` for each pupil. The total count breaks a tie.
 */
export function findCommonFault(faultCountsByPupil) {
  const [{ faultId, pupilCount }] = Object.keys(FAULTS)
    .map((id) => {
      const counts = faultCountsByPupil.map((faults) => faults[id]).filter(Boolean);
      return { faultId: id, pupilCount: counts.length, totalCount: getSum(counts) };
    })
    .sort(
      (first, second) =>
        second.pupilCount - first.pupilCount || second.totalCount - first.totalCount,
    );
  return pupilCount > 0 ? { faultId, pupilCount } : null;
}
