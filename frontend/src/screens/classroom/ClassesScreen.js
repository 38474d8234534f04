import { getSum } from '@sureline/core/geometry';
import { StyleSheet } from 'react-native';
import { RegistrationPrompt } from '../../components/account';
import {
  AppButton,
  Grid,
  MetricCard,
  pluralizeNoun,
  QueryView,
  Screen,
  Section,
} from '../../components/ui';
import { useClasses } from '../../hooks/useClasses';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing } from '../../styles';
import { getTileGradient } from '../../styles/childColors';
import { ClassCard } from './ClassCard';
import { LatestPictures } from './LatestPictures';
import { TeacherIntroduction } from './TeacherIntroduction';

const MAX_PICTURE_ROWS = 3;

const METRICS = [
  { field: 'pupilCount', noun: 'pupil', icon: 'people', tone: 'blue' },
  { field: 'assignmentCount', noun: 'assignment', icon: 'clipboard', tone: 'purple' },
  { field: 'weekPictureCount', noun: 'picture', isWeekly: true, icon: 'images', tone: 'green' },
  { field: 'weekMinutes', noun: 'minute', isWeekly: true, icon: 'time', tone: 'orange' },
];

export function ClassesScreen({ navigation }) {
  const isGuest = useCurrentUser().kind === 'guest';
  const classesQuery = useClasses();
  const { isTablet, getColumnCount } = useLayout();
  const openNewClass = () => navigation.navigate('NewClass');

  function renderDashboard(classes) {
    if (classes.length === 0) {
      return (
        <TeacherIntroduction>
          <AppButton title="New class" icon="add" onPress={openNewClass} />
        </TeacherIntroduction>
      );
    }
    return (
      <>
        <Grid columnCount={isTablet ? 4 : 2}>
          {METRICS.map(({ field, noun, isWeekly, ...cardProps }) => {
            const total = getSum(classes.map((overview) => overview[field]));
            const label = pluralizeNoun(total, noun);
            return (
              <MetricCard
                key={field}
                value={total}
                label={isWeekly ? `${label} this week` : label}
                style={!isTablet && styles.narrowMetric}
                {...cardProps}
              />
            );
          })}
        </Grid>
        <Section
          title="Your classes"
          action={<AppButton title="New class" icon="add" size="small" onPress={openNewClass} />}
        >
          <Grid columnCount={getColumnCount(320)}>
            {classes.map((overview, index) => (
              <ClassCard
                key={overview.id}
                overview={overview}
                gradient={getTileGradient(index)}
                onPress={() => navigation.navigate('Class', { classId: overview.id })}
              />
            ))}
          </Grid>
        </Section>
        {classes
          .filter(({ weekPictureCount }) => weekPictureCount > 0)
          .slice(0, MAX_PICTURE_ROWS)
          .map((overview) => (
            <LatestPictures key={overview.id} overview={overview} />
          ))}
      </>
    );
  }

  return (
    <Screen title="Classes" back="arrow">
      {isGuest ? (
        <TeacherIntroduction>
          <RegistrationPrompt
            reason="A class belongs to a teacher's account, which is free."
            nextRouteName="Classes"
          />
        </TeacherIntroduction>
      ) : (
        <QueryView query={classesQuery}>{renderDashboard}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowMetric: { gap: spacing.sm, padding: spacing.md },
});
