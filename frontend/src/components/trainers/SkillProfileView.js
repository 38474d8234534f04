import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles';
import { Grid } from '../ui';
import { CompassCard } from './CompassCard';
import { SkillCard } from './SkillCard';

const COMPASS_COLUMN_WIDTH = 320;

/** The compass and every played skill of `profile`, at the page's full width, or `emptyView`. */
export function SkillProfileView({ profile, emptyView, onSkillPress }) {
  const { isTablet, getColumnCount } = useLayout();
  const skills = Object.values(profile.skills).filter(({ rating }) => rating !== null);
  if (skills.length === 0) return emptyView;

  const columnCount = Math.max(1, getColumnCount(COMPASS_COLUMN_WIDTH) - 1);
  return (
    <View style={[styles.profile, isTablet && styles.columns]}>
      <CompassCard
        compass={profile.compass}
        size="large"
        style={isTablet && styles.compassColumn}
      />
      <Grid columnCount={columnCount} style={isTablet && styles.skillColumn}>
        {skills.map((skill) => (
          <SkillCard
            key={skill.trainerId}
            skill={skill}
            onPress={onSkillPress && (() => onSkillPress(skill.trainerId))}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  compassColumn: { width: COMPASS_COLUMN_WIDTH },
  skillColumn: { flex: 1 },
});
