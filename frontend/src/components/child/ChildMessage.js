import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { sizes, spacing } from '../../styles';
import { Avatar } from '../family/Avatar';
import { AppText, IconDisc } from '../ui';
import { RoundButton, SpeakButton } from './ChildButtons';
import { useSpokenText } from './useSpokenText';

/**
 * The child's animal says `text`. `button` holds the props of the big green button, if there is
 * one. `detail` is for a grown-up, and is not read aloud.
 */
export function ChildMessage({ text, spokenText = text, detail, badgeIcon, button }) {
  const avatarId = useCurrentUser()?.avatar;
  const { isShort } = useLayout();
  useSpokenText(spokenText);
  return (
    <View style={[styles.message, isShort && styles.row]}>
      <View>
        <Avatar avatarId={avatarId} size={140} />
        {badgeIcon && (
          <View style={styles.badge}>
            <IconDisc icon={badgeIcon} tone="amber" />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="title" centered>
          {text}
        </AppText>
        {detail ? (
          <AppText variant="small" muted centered>
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={styles.buttons}>
        <SpeakButton text={spokenText} />
        {button && <RoundButton variant="success" size="huge" {...button} />}
      </View>
    </View>
  );
}

/** A StatusView for a child who cannot read. Its action must be a retry. */
export function ChildStatusView({ icon, title, message, actionTitle, onAction }) {
  const hint = actionTitle ? 'Press the green button to try again.' : 'Ask a grown-up to help.';
  return (
    <ChildMessage
      text={title}
      spokenText={`${title}. ${hint}`}
      detail={message}
      badgeIcon={icon}
      button={actionTitle && { icon: 'refresh', label: actionTitle, onPress: onAction }}
    />
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  row: { flexDirection: 'row' },
  badge: { position: 'absolute', right: -spacing.sm, bottom: 0 },
  texts: { flexShrink: 1, maxWidth: sizes.formMaxWidth, gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
});
