import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { spacing } from '../../styles';
import { RoundButton, SpeakButton, SpeechBubble, useSpokenText } from '../child';
import { TipCard } from '../ui';
import { InterruptionCard } from './InterruptionCard';
import { InviteCard } from './InviteCard';
import { WaitingForChildCard } from './WaitingForChildCard';

/** The connection status, or else the room's prompt or the way to invite. */
export function CanvasFooter({ session }) {
  const { room, ownMember, status } = session;
  if (status !== 'joined') return <InterruptionCard session={session} />;
  if (room.type === 'public') {
    return (
      <TipCard
        tone="green"
        title={room.prompt}
        message={`Draw it together. Here you are ${ownMember.name}.`}
      />
    );
  }
  return room.isRestricted ? <WaitingForChildCard room={room} /> : <InviteCard room={room} />;
}

function getChildPrompt({ status, room }) {
  if (status === 'reconnecting') return 'Reconnecting… Keep drawing!';
  if (status === 'ended') return 'All done! Press the green button.';
  return room.prompt ? `Draw together: ${room.prompt}` : "Let's draw together!";
}

export function ChildCanvasFooter({ session }) {
  const goBack = useGoBack();
  const prompt = getChildPrompt(session);
  useSpokenText(prompt);
  return (
    <View style={styles.row}>
      <View style={styles.bubble}>
        <SpeechBubble text={prompt} />
      </View>
      {session.status === 'ended' ? (
        <RoundButton icon="checkmark" label="Finish" variant="success" onPress={goBack} />
      ) : (
        <SpeakButton text={prompt} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: { flex: 1 },
});
