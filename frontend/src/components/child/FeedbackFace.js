import { FACES } from '@sureline/core/family';
import { Picture } from '../ui';

/** A child's replacement for a score. `halo` is 'green', 'amber' or 'blue'. */
export function FeedbackFace({ halo, size = 72 }) {
  const { name, shapes } = FACES[halo];
  return <Picture shapes={shapes} size={size} label={name} />;
}
