import { TRAINERS } from '@sureline/core/trainers';
import { StyleSheet, View } from 'react-native';
import { CompassCard, WarmUpCard } from '../../components/trainers';
import { Grid, Screen, Section } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { useTrainerAccess } from '../../hooks/useTrainerAccess';
import { spacing } from '../../styles';
import { useHasPressurePen } from '../../sync/pressurePen';
import { TrainerCard } from './TrainerCard';

export function TrainScreen({ navigation }) {
  const { profile } = useSkillProfile();
  const { isTrainerLocked, openTrainer } = useTrainerAccess();
  const hasPressurePen = useHasPressurePen();
  const { isTablet, getColumnCount } = useLayout();
  const columnStyle = isTablet && styles.column;

  return (
    <Screen title="Train">
      <View style={[styles.overview, isTablet && styles.columns]}>
        <View style={columnStyle}>
          <WarmUpCard style={styles.card} />
        </View>
        <View style={columnStyle}>
          <CompassCard
            compass={profile.compass}
            title="Your stroke compass"
            onPress={() => navigation.navigate('Skills')}
            style={styles.card}
          />
        </View>
      </View>
      <Section title="Trainers">
        <Grid columnCount={getColumnCount(isTablet ? 230 : 135)}>
          {TRAINERS.map((trainer) => (
            <TrainerCard
              key={trainer.id}
              trainer={trainer}
              skill={profile.skills[trainer.id]}
              isLocked={isTrainerLocked(trainer.id)}
              needsPen={trainer.needsPressure && !hasPressurePen}
              onPress={() => openTrainer(trainer.id)}
            />
          ))}
        </Grid>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  card: { flexGrow: 1 },
});
