import { formatJoinCode } from '@sureline/core/rooms';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getServices } from '../../config/services';
import { shareInvitation } from '../../platform/shareInvitation';
import { colors, spacing } from '../../styles';
import { AppButton, AppText, Dialog, IconButton, Surface, showToast } from '../ui';

const getRoomLink = (code) => `${getServices().serverUrl}/app/join/${code}`;

function QrCodeDialog({ code, onClose }) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Dialog title="Scan to join" onClose={onClose}>
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
        <QRCode value={getRoomLink(code)} size={200} color={colors.text} />
      </View>
      <AppText variant="display" centered selectable style={styles.code}>
        {formatJoinCode(code)}
      </AppText>
      <AppText variant="small" muted centered>
        Point a camera at the square, or type the code under Multiplayer, Join with code.
      </AppText>
      <AppButton
        title={isCopied ? 'Copied' : 'Copy code'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="outline"
        onPress={() => setStringAsync(code).then(setIsCopied)}
      />
    </Dialog>
  );
}

export function InviteCard({ room: { code, type } }) {
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  async function handleInvite() {
    const greeting = type === 'race' ? 'Race me' : 'Draw with me';
    try {
      const { isCopied } = await shareInvitation(
        `${greeting} on Sureline! The code is ${formatJoinCode(code)}. ${getRoomLink(code)}`,
      );
      if (isCopied) showToast('Invite copied', { message: 'Paste it in a message to a friend.' });
    } catch {
      setIsQrCodeOpen(true);
    }
  }

  return (
    <Surface variant="row" style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="caption" muted>
          Room code
        </AppText>
        <AppText variant="title" selectable testID="room-code">
          {formatJoinCode(code)}
        </AppText>
      </View>
      <IconButton
        icon="qr-code-outline"
        label="Show QR code"
        color={colors.primary}
        onPress={() => setIsQrCodeOpen(true)}
      />
      <AppButton title="Invite" icon="person-add" size="small" onPress={handleInvite} />
      {isQrCodeOpen && <QrCodeDialog code={code} onClose={() => setIsQrCodeOpen(false)} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', gap: spacing.sm },
  text: { flexGrow: 1 },
  qrCode: { alignSelf: 'center', padding: spacing.sm },
  code: { letterSpacing: 3 },
});
