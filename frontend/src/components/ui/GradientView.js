import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../../styles';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** `gradient` is a key of `gradients`: a course category or 'brand'. */
export function GradientView({ gradient, ...viewProps }) {
  return <LinearGradient colors={gradients[gradient]} start={START} end={END} {...viewProps} />;
}
