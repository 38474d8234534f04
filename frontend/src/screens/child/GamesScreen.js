import { GAMES } from '@sureline/core/family';
import { StyleSheet, View } from 'react-native';
import { useSpokenText } from '../../components/child';
import { AppText, Icon, Picture } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, spacing } from '../../styles';
import { ChildTabScreen } from './ChildTabScreen';
import { PictureTile } from './PictureTile';

const GAME_GRADIENTS = ['sketching', 'drawing', 'painting'];

export function GamesScreen({ navigation }) {
  const { isLandscape, isTablet } = useLayout();
  const portraitPictureSize = isTablet ? '38%' : '52%';
  useSpokenText('Pick a game!');
  return (
    <ChildTabScreen title="Games" contentStyle={isLandscape && styles.row}>
      {GAMES.map(({ trainerId, title, picture }, index) => (
        <View key={trainerId} style={isLandscape ? styles.column : styles.grow}>
          <PictureTile
            gradient={GAME_GRADIENTS[index]}
            label={title}
            style={[styles.tile, !isLandscape && styles.row]}
            onPress={() => navigation.navigate('Trainer', { trainerId })}
          >
            <Picture shapes={picture} size={isLandscape ? '86%' : portraitPictureSize} />
            <View style={styles.caption}>
              <View style={styles.playDisc}>
                <Icon name="play" size={40} color={colors.textOnColor} />
              </View>
              <AppText variant={isTablet ? 'title' : 'heading'} centered>
                {title}
              </AppText>
            </View>
          </PictureTile>
        </View>
      ))}
    </ChildTabScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  grow: { flexGrow: 1 },
  tile: { justifyContent: 'space-evenly' },
  caption: { flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  playDisc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.green,
  },
});
