import { getHalo } from '@sureline/core';
import { StyleSheet, View } from 'react-native';
import { AppText, Surface } from '../../components/ui';
import { spacing, tones } from '../../styles';

/** Small cards side by side, one for each of `figures`: `{label, value, tone?}`. */
export function FigureRow({ figures, size = 'medium' }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <Surface
          key={label}
          accessible
          role="img"
          aria-label={`${label} ${value}`}
          variant="flush"
          style={[styles.card, styles[size]]}
        >
          <AppText variant={size === 'small' ? 'heading' : 'title'} color={tones[tone]?.foreground}>
            {value}
          </AppText>
          <AppText variant="caption" muted numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Surface>
      ))}
    </View>
  );
}

export function ResultFigures({ score, points, bestCombo }) {
  const figures = [
    { label: 'Average score', value: score, tone: getHalo(score) },
    { label: 'Best combo', value: bestCombo },
    { label: 'Points', value: points },
  ];
  return <FigureRow figures={figures} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, alignItems: 'center' },
  small: { paddingVertical: 2 },
  medium: { paddingVertical: spacing.sm },
});
