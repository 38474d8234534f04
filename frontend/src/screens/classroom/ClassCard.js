import { formatJoinCode } from '@sureline/core/rooms';
import { StyleSheet } from 'react-native';
import { formatCount, GradientView, Icon, ListRow, Surface, Tag } from '../../components/ui';
import { colors, spacing } from '../../styles';
import { AvatarRow } from './AvatarRow';

export function ClassCard({ overview, gradient, onPress }) {
  const { name, code, avatars, isSignInOpen, pupilCount, assignmentCount } = overview;
  const counts = `${formatCount(pupilCount, 'pupil')} · ${formatCount(assignmentCount, 'assignment')}`;
  return (
    <Surface variant="flush" label={`${name}, ${counts}`} onPress={onPress}>
      <GradientView gradient={gradient} style={styles.banner}>
        <AvatarRow avatarIds={avatars.slice(0, 4)} size={48} />
        <Tag
          tone="white"
          icon={isSignInOpen ? 'qr-code' : 'lock-closed'}
          label={isSignInOpen ? formatJoinCode(code) : 'Closed'}
        />
      </GradientView>
      <ListRow
        title={name}
        subtitle={counts}
        right={<Icon name="chevron-forward" size={20} color={colors.textMuted} />}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
