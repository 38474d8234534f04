import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PupilDialog } from '../../../components/classroom';
import { Avatar } from '../../../components/family';
import {
  AppButton,
  AppText,
  formatCount,
  Grid,
  Icon,
  Section,
  Surface,
} from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing, tones } from '../../../styles';
import { ClassSettings, SignInSettings } from './ClassSettings';
import { TabPage } from './TabPage';

const SETTINGS_WIDTH = 340;

function PupilCard({ pupil: { displayName, avatar, isLockedOut }, onPress }) {
  return (
    <Surface
      variant="row"
      label={isLockedOut ? `${displayName}, locked out` : displayName}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar avatarId={avatar} size={44} />
      <AppText variant="strong" numberOfLines={2} style={styles.fill}>
        {displayName}
      </AppText>
      {isLockedOut && <Icon name="lock-closed" size={18} color={tones.amber.foreground} />}
    </Surface>
  );
}

export function PupilsTab({ schoolClass, onShowCode }) {
  const navigation = useNavigation();
  const { isTablet, contentWidth } = useLayout();
  const [selectedId, setSelectedId] = useState(null);
  const { id: classId, pupils } = schoolClass;
  const selectedPupil = pupils.find(({ id }) => id === selectedId);
  const columnCount = Math.max(2, Math.floor((contentWidth - SETTINGS_WIDTH) / 195));
  const classSettings = <ClassSettings schoolClass={schoolClass} />;

  return (
    <TabPage>
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={[styles.stack, isTablet && styles.settings]}>
          <SignInSettings schoolClass={schoolClass} onShowCode={onShowCode} />
          {isTablet && classSettings}
        </View>
        <Section
          title={formatCount(pupils.length, 'pupil')}
          action={
            <AppButton
              title="Add pupils"
              icon="person-add"
              size="small"
              onPress={() => navigation.navigate('AddPupils', { classId })}
            />
          }
          style={isTablet && styles.fill}
        >
          <Grid columnCount={columnCount}>
            {pupils.map((pupil) => (
              <PupilCard key={pupil.id} pupil={pupil} onPress={() => setSelectedId(pupil.id)} />
            ))}
          </Grid>
        </Section>
        {!isTablet && classSettings}
      </View>
      {selectedPupil && (
        <PupilDialog
          showsPassword
          schoolClass={schoolClass}
          pupil={selectedPupil}
          onClose={() => setSelectedId(null)}
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row-reverse', gap: spacing.xl },
  settings: { width: SETTINGS_WIDTH },
  fill: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
});
