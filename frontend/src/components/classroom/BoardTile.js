import { HELP_STATUSES } from '@sureline/core/classroom';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, disabledStyle, radii, spacing, tones } from '../../styles';
import { Avatar } from '../family/Avatar';
import { AppText, Icon, Picture, ProgressBar, Stars, Surface } from '../ui';

/** `caption` fits beside the name. A status without one shows the step. */
const STATUS_TEXTS = {
  absent: { caption: 'Not here', description: 'Not signed in' },
  offline: { caption: 'Away', description: 'Offline or signed out' },
  home: { caption: 'Ready', description: 'On their home screen' },
  trainer: { caption: 'Training', description: 'Playing a trainer' },
  group: { caption: 'In a group', description: 'Drawing in a group' },
  finished: { description: 'Finished' },
  drawing: { description: 'Drawing' },
  struggling: { description: 'Their last few strokes missed the guide' },
  idle: { description: 'No strokes for a while' },
  lockedOut: { caption: 'Locked', description: 'Locked out' },
};

/** Describes a board entry in a sentence. */
export function describeTile({ status, tile }) {
  const { caption, description } = STATUS_TEXTS[status];
  if (status === 'finished') return `${description} with ${tile.lesson.stars} of 3 stars`;
  return caption
    ? description
    : `Step ${tile.lesson.stepIndex + 1} of ${tile.lesson.stepCount}. ${description}`;
}

function getFraction(lesson) {
  if (!lesson) return 0;
  return lesson.isFinished ? 1 : (lesson.stepIndex + 0.5) / lesson.stepCount;
}

function StatusCaption({ status, lesson, needsHelp }) {
  if (status === 'finished') return <Stars count={lesson.stars} />;
  return (
    <AppText variant="caption" color={needsHelp ? tones.amber.foreground : colors.textMuted}>
      {STATUS_TEXTS[status].caption ?? `Step ${lesson.stepIndex + 1}`}
    </AppText>
  );
}

export const BoardTile = memo(function BoardTile({ pupil, tile, status, pictureSize, onSelect }) {
  const lesson = status === 'trainer' || status === 'group' ? null : tile?.lesson;
  const needsHelp = HELP_STATUSES.includes(status);
  const isAway = status === 'absent' || status === 'offline';
  const label = [pupil.displayName, needsHelp && 'may need a hand', describeTile({ status, tile })]
    .filter(Boolean)
    .join(', ');

  return (
    <Surface variant="flush" label={label} onPress={() => onSelect(pupil.id)}>
      <View style={[styles.paper, { height: pictureSize }]}>
        {lesson?.shapes.length > 0 ? (
          <Picture shapes={lesson.shapes} size={pictureSize} style={isAway && disabledStyle} />
        ) : (
          <Avatar
            avatarId={pupil.avatar}
            size={pictureSize * 0.62}
            style={isAway && disabledStyle}
          />
        )}
      </View>
      <View aria-hidden style={styles.footer}>
        <View style={styles.nameRow}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {pupil.displayName}
          </AppText>
          <StatusCaption status={status} lesson={lesson} needsHelp={needsHelp} />
        </View>
        <ProgressBar
          value={getFraction(lesson)}
          label="Steps done"
          color={lesson?.isFinished ? colors.green : colors.blue}
        />
      </View>
      {needsHelp && (
        <View style={[StyleSheet.absoluteFill, styles.helpOutline]}>
          <View style={styles.helpBadge}>
            <Icon
              name={status === 'lockedOut' ? 'lock-closed' : 'help-buoy'}
              size={20}
              color={colors.text}
            />
          </View>
        </View>
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  paper: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.paper },
  footer: { gap: spacing.xs, padding: spacing.sm + 2, paddingTop: spacing.xs + 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  helpOutline: {
    alignItems: 'flex-end',
    borderWidth: 3,
    borderColor: colors.amber,
    borderRadius: radii.card,
  },
  helpBadge: {
    padding: spacing.xs,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.amber,
  },
});
