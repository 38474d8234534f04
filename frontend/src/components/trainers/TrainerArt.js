import { StyleSheet } from 'react-native';
import { radii } from '../../styles';
import { GradientView, Picture } from '../ui';
import { TRAINER_PICTURES } from './trainerPictures';

const PICTURE_SIZES = { thumbnail: 38, banner: 88 };

/** A trainer's illustration on its gradient. `variant` is 'thumbnail' or 'banner'. */
export function TrainerArt({ trainerId, variant = 'thumbnail', children }) {
  const { gradient, shapes } = TRAINER_PICTURES[trainerId];
  return (
    <GradientView gradient={gradient} style={[styles.art, styles[variant]]}>
      <Picture shapes={shapes} size={PICTURE_SIZES[variant]} />
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: 48, height: 48, borderRadius: radii.control },
  banner: { height: 104 },
});
