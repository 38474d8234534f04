import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../styles';

/** A decorative glyph. The control or text beside it carries the spoken label. */
export function Icon({ name, size = 24, color = colors.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
