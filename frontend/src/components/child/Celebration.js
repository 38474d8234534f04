import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, spacing } from '../../styles';
import { AppText, GradientView, Icon, Surface } from '../ui';
import { RoundButton } from './ChildButtons';
import { Confetti } from './Confetti';
import { PopIn } from './PopIn';
import { Sticker } from './Sticker';
import { useSpokenText } from './useSpokenText';

const PRAISE_BY_STARS = { 1: 'You did it!', 2: 'Well done!', 3: 'Wonderful!' };
const STAR_DELAY_MS = 350;
const MAX_PICTURE_SIZE = 560;
/** Height that the title, stars and buttons take in portrait. */
const CONTROLS_HEIGHT = 380;

function EarnedStars({ count }) {
  return (
    <View accessible role="img" aria-label={`${count} of 3 stars`} style={styles.row}>
      {Array.from({ length: count }, (_value, index) => (
        <PopIn key={index} delayMs={(index + 1) * STAR_DELAY_MS}>
          <Icon name="star" size={64} color={colors.star} />
        </PopIn>
      ))}
    </View>
  );
}

/**
 * The whole screen that ends a child's lesson or game. `children` is the square picture to show,
 * and `stickerShapes` the picture of a sticker that this finish earned.
 */
export function Celebration({ stars, stickerShapes, playLabel, onPlay, children }) {
  const navigation = useNavigation();
  const { width, height, isLandscape } = useLayout();
  const praise = PRAISE_BY_STARS[stars];
  useSpokenText(`Hooray! ${praise} ${stickerShapes ? 'You won a new sticker!' : ''}`);

  const pictureSize = isLandscape
    ? Math.min(MAX_PICTURE_SIZE, width / 2, height - 3 * spacing.xxl)
    : Math.min(MAX_PICTURE_SIZE, width - 2 * spacing.xxl, height - CONTROLS_HEIGHT);
  const openTab = (screen) => navigation.popTo('Main', { screen });

  return (
    <GradientView gradient="sketching" style={styles.fill}>
      <Confetti />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.columns]}>
          <View>
            <Surface variant="flush" style={[styles.frame, { width: pictureSize }]}>
              {children}
            </Surface>
            {stickerShapes && (
              <PopIn delayMs={(stars + 1) * STAR_DELAY_MS} style={styles.sticker}>
                <Sticker shapes={stickerShapes} size={pictureSize * 0.36} label="New sticker" />
              </PopIn>
            )}
          </View>
          <View style={styles.controls}>
            <EarnedStars count={stars} />
            <AppText role="heading" variant="display" centered>
              {praise}
            </AppText>
            <View style={[styles.row, styles.buttons]}>
              <RoundButton icon="home" label="Go home" onPress={() => openTab('Home')} />
              <RoundButton
                icon="play"
                label={playLabel}
                variant="success"
                size="huge"
                onPress={onPlay}
              />
              <RoundButton
                icon="ribbon"
                label="My stickers"
                color={colors.purple}
                onPress={() => openTab('Stickers')}
              />
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
  },
  columns: { flexDirection: 'row', justifyContent: 'space-evenly' },
  frame: { borderWidth: spacing.sm, borderColor: colors.surface, borderRadius: radii.large },
  sticker: { position: 'absolute', left: -spacing.xl, bottom: -spacing.xxl },
  controls: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { gap: spacing.xl, marginTop: spacing.lg },
});
