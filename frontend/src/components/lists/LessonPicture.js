import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { getPictureQueryOptions } from '../../hooks/useLesson';
import { colors } from '../../styles';
import { GradientView, Icon, Picture } from '../ui';

export function LessonPicture({ lessonId, size = '100%', label }) {
  const { data: shapes, isFetching } = useQuery(getPictureQueryOptions(lessonId));
  if (shapes) return <Picture shapes={shapes} size={size} label={label} />;
  return (
    <View style={[styles.center, styles.square, { width: size }]}>
      {!isFetching && <Icon name="brush" size={32} color={colors.surface} />}
    </View>
  );
}

/** A lesson's picture on its category's gradient, `height` high. `children` overlay it. */
export function LessonArt({ lessonId, category, height, style, children }) {
  return (
    <GradientView gradient={category} style={[styles.center, { height }, style]}>
      <LessonPicture lessonId={lessonId} size={Math.round(height * 0.9)} />
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  square: { aspectRatio: 1 },
});
