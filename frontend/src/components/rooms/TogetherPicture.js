import { SEAT_COLORS } from '@sureline/core/rooms';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles';
import { Picture } from '../ui';

/** A sea, a sun, a palm island and a boat: one subject for each seat's colour. */
const PATHS_BY_SEAT = [
  'M70 770Q124 820 178 770Q231 820 285 770Q339 820 392 770Q446 820 500 770Q554 820 607 770Q661 820 715 770Q769 820 822 770Q876 820 930 770M230 875Q284 920 338 875Q392 920 446 875M590 875Q644 920 698 875Q752 920 806 875M470 150Q505 115 535 160Q565 115 600 150',
  'M190 135A65 65 0 1 0 190 265A65 65 0 1 0 190 135M190 62V88M190 312V338M52 200H78M302 200H328M92 102L111 121M269 279L288 298M288 102L269 121M111 279L92 298',
  'M630 715Q770 620 920 715M775 665Q800 540 765 410M765 410Q690 370 630 460M765 410Q735 310 650 320M765 410Q790 305 875 305M765 410Q860 365 920 455M765 410Q700 440 695 520M765 410Q840 450 855 530',
  'M150 630H550Q520 725 440 725H260Q180 725 150 630M360 630V300M360 320Q480 430 515 565H360M315 410Q285 500 210 565H315Z',
];

const SHAPES = PATHS_BY_SEAT.map((path, seat) => ({ path, stroke: SEAT_COLORS[seat], width: 22 }));

export function TogetherPicture({ size }) {
  return <Picture shapes={SHAPES} size={size} style={styles.paper} />;
}

const styles = StyleSheet.create({
  paper: { borderRadius: radii.card, backgroundColor: colors.paper },
});
