import { MAX_DISPLAY_NAME_LENGTH } from '@sureline/core/accounts';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  AppText,
  Chip,
  formatCount,
  Grid,
  IconButton,
  Section,
  StatusView,
  Surface,
  TipCard,
} from '../../../components/ui';
import { colors, radii, sizes, spacing, textStyles, tones } from '../../../styles';

const MAX_LISTED_LINES = 12;

function PupilField({ pupil, number, onRename, onRemove }) {
  const { displayName, sourceName, isDuplicate } = pupil;
  return (
    <View>
      <View style={[styles.field, isDuplicate && styles.duplicate]}>
        <TextInput
          aria-label={`Name of pupil ${number}`}
          value={displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCorrect={false}
          onChangeText={onRename}
          style={styles.input}
        />
        <IconButton
          icon="close"
          label={`Remove ${displayName}`}
          color={colors.textMuted}
          onPress={onRemove}
        />
      </View>
      <AppText variant="caption" numberOfLines={1} muted>
        {sourceName}
      </AppText>
    </View>
  );
}

function SkippedLines({ lines }) {
  return (
    <TipCard
      icon="cut"
      tone="gray"
      title={`We left out ${formatCount(lines.length, 'line')} with no pupil's name`}
    >
      {lines.slice(0, MAX_LISTED_LINES).map((line, index) => (
        <AppText key={index} variant="small" numberOfLines={1} muted>
          {line}
        </AppText>
      ))}
    </TipCard>
  );
}

/** The names that will be saved from the useRosterDraft result `draft`, each of them editable. */
export function RosterPreview({ draft, columnCount }) {
  const { pupils, skippedLines } = draft;
  const duplicateNames = pupils
    .filter(({ isDuplicate }) => isDuplicate)
    .map(({ displayName }) => displayName);
  const swapChip = draft.canSwapNames && (
    <Chip
      label="Swap first and last"
      icon="swap-horizontal"
      selected={draft.swapsNames}
      onPress={draft.toggleNameOrder}
    />
  );

  return (
    <Section
      title={pupils.length > 0 ? formatCount(pupils.length, 'pupil') : 'Preview'}
      action={swapChip}
    >
      {pupils.length === 0 && (
        <Surface>
          <StatusView
            icon="people"
            title="Your pupils will show here"
            message="You can check and change every name before anything is saved."
          />
        </Surface>
      )}
      {duplicateNames.length > 0 && (
        <TipCard
          icon="people"
          title="Some pupils share a name"
          message={`Check ${duplicateNames.join(', ')} below. You can type any name that they will recognise.`}
        />
      )}
      <Grid columnCount={columnCount}>
        {pupils.map((pupil, index) => (
          <PupilField
            key={pupil.key}
            pupil={pupil}
            number={index + 1}
            onRename={(name) => draft.renamePupil(pupil.key, name)}
            onRemove={() => draft.removePupil(pupil.key)}
          />
        ))}
      </Grid>
      {skippedLines.length > 0 && <SkippedLines lines={skippedLines} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  duplicate: { backgroundColor: tones.amber.background },
  input: {
    ...textStyles.strong,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingLeft: spacing.md,
    color: colors.text,
  },
});
