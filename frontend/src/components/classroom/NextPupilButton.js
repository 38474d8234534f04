import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { activateUser } from '../../stores/sessionStore';
import { colors, spacing } from '../../styles';
import { AppButton, IconButton } from '../ui';

const LABEL = 'Next pupil';
const ICON = 'people';

/** Returns to the class's names. The pupil's session stays stored, so their outbox keeps sending. */
export function NextPupilButton() {
  const deactivatePupil = () => activateUser(null);
  return useLayout().isTablet ? (
    <AppButton
      title={LABEL}
      icon={ICON}
      variant="text"
      size="large"
      onPress={deactivatePupil}
      style={styles.button}
    />
  ) : (
    <IconButton
      label={LABEL}
      icon={ICON}
      color={colors.primary}
      size="large"
      onPress={deactivatePupil}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
