import { StyleSheet, View } from 'react-native';
import { SpeakButton, useSpokenText } from '../../../components/child';
import { Avatar } from '../../../components/family';
import { AppText, Grid, Surface } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles';

const PROMPT = 'Find your animal and tap your name.';

export function NamePicker({ pupils, onSelect }) {
  const { isTablet, getColumnCount } = useLayout();
  useSpokenText(PROMPT);

  return (
    <>
      <View style={styles.prompt}>
        <SpeakButton text={PROMPT} />
        <AppText variant="title">Tap your name</AppText>
      </View>
      <Grid columnCount={getColumnCount(isTablet ? 145 : 100)}>
        {pupils.map(({ id, displayName, avatar }) => (
          <Surface key={id} label={displayName} onPress={() => onSelect(id)} style={styles.card}>
            <Avatar avatarId={avatar} size={isTablet ? 88 : 64} />
            <AppText variant={isTablet ? 'heading' : 'strong'} centered style={styles.name}>
              {displayName}
            </AppText>
          </Surface>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  name: { maxWidth: '100%' },
});
