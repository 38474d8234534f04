import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { NextPupilButton } from '../../components/classroom';
import { Avatar } from '../../components/family';
import { IconButton, Screen } from '../../components/ui';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors, spacing } from '../../styles';

/** The Screen of a child's tab: their animal on the left, and the way out on the right. */
export function ChildTabScreen(screenProps) {
  const navigation = useNavigation();
  const child = useCurrentUser();
  const switchButton = (
    <IconButton
      icon="lock-closed-outline"
      label="Who's drawing?"
      size="large"
      color={colors.textMuted}
      onPress={() => navigation.navigate('Profiles')}
    />
  );
  return (
    <Screen
      left={<Avatar avatarId={child.avatar} style={styles.avatar} />}
      right={child.classId ? <NextPupilButton /> : switchButton}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({ avatar: { marginLeft: spacing.sm } });
