import { StyleSheet, View } from 'react-native';
import { RoundButton, useSpokenText } from '../../components/child';
import { Avatar } from '../../components/family';
import { AppText } from '../../components/ui';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing } from '../../styles';

/** A child's empty state: their animal says `text` above one big button. */
export function ChildMessage({ text, ...buttonProps }) {
  useSpokenText(text);
  return (
    <View style={styles.message}>
      <Avatar avatarId={useCurrentUser().avatar} size={140} />
      <AppText variant="title" centered>
        {text}
      </AppText>
      <RoundButton variant="success" size="huge" {...buttonProps} />
    </View>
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
});
