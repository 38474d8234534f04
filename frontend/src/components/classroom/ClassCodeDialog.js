import { formatJoinCode } from '@sureline/core/rooms';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getClassLink } from '../../api/classroomService';
import { useLayout } from '../../hooks/useLayout';
import { colors, spacing } from '../../styles';
import { AppButton, AppText, Dialog, IconDisc, TipCard } from '../ui';

const SIGN_IN_STEPS = [
  {
    icon: 'scan',
    tone: 'blue',
    text: 'Scan the square, or choose Join my class and type the code',
  },
  { icon: 'happy', tone: 'green', text: 'Tap your name' },
  { icon: 'images', tone: 'purple', text: 'Tap your three pictures' },
];

/** The class code and its QR link, large enough for a projector. */
export function ClassCodeDialog({ schoolClass: { name, code, isSignInOpen }, onClose }) {
  const { isTablet } = useLayout();
  const [isCopied, setIsCopied] = useState(false);
  const link = getClassLink(code);

  return (
    <Dialog title={`Join ${name}`} size="large" onClose={onClose}>
      {!isSignInOpen && (
        <TipCard
          icon="lock-closed"
          title="Sign-in is closed"
          message="Open it under Pupils before the class joins."
        />
      )}
      <View style={[styles.content, isTablet && styles.row]}>
        <View accessible role="img" aria-label="QR code of the class link">
          <QRCode
            value={link}
            size={isTablet ? 320 : 170}
            quietZone={spacing.md}
            color={colors.text}
          />
        </View>
        <View style={[styles.details, isTablet && styles.fill]}>
          <AppText
            variant="display"
            color={colors.primary}
            centered={!isTablet}
            selectable
            style={isTablet && styles.largeCode}
          >
            {formatJoinCode(code)}
          </AppText>
          {SIGN_IN_STEPS.map(({ icon, tone, text }) => (
            <View key={icon} style={styles.step}>
              <IconDisc icon={icon} tone={tone} size="small" />
              <AppText variant="strong" style={styles.fill}>
                {text}
              </AppText>
            </View>
          ))}
          <AppButton
            title={isCopied ? 'Link copied' : 'Copy link'}
            icon={isCopied ? 'checkmark' : 'link'}
            variant="outline"
            onPress={() => setStringAsync(link).then(setIsCopied)}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', columnGap: spacing.xl },
  row: { flexDirection: 'row' },
  details: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.md },
  fill: { flex: 1 },
  largeCode: { fontSize: 64, lineHeight: 76, letterSpacing: 2 },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
