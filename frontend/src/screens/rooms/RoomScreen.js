import { useNavigation } from '@react-navigation/native';
import { isPremium } from '@sureline/core/access';
import { useEffect } from 'react';
import { ChildMessage } from '../../components/child';
import { Race, RoomFrame, SharedCanvas, describeInterruption } from '../../components/rooms';
import { LoadingView, OfflineView, StatusView } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRoomSession } from '../../stores/roomStore';
import { useCurrentUser } from '../../stores/sessionStore';

function ChildRefusalView() {
  return (
    <ChildMessage
      text="We can't draw together just now."
      button={{ icon: 'home', label: 'Back home', onPress: useGoBack() }}
    />
  );
}

function RefusalView({ session }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { canRejoin, ...statusProps } = describeInterruption(session);
  const { code } = session.ending;

  useEffect(() => {
    if (code === 'session_limit') navigation.navigate('Paywall', { reason: code });
  }, [code, navigation]);

  if (code === 'session_limit' && isPremium(user?.entitlement)) {
    return (
      <StatusView
        icon="people"
        tone="green"
        title="You can join now"
        actionTitle="Join the room"
        onAction={session.rejoinRoom}
      />
    );
  }

  function getAction() {
    if (code === 'session_limit') {
      return { actionTitle: 'See Premium', onAction: () => navigation.navigate('Paywall') };
    }
    if (code === 'account_required' && user?.kind === 'guest') {
      return { actionTitle: 'Create an account', onAction: () => navigation.navigate('Register') };
    }
    if (canRejoin) return { actionTitle: 'Try again', onAction: session.rejoinRoom };
    return { actionTitle: 'Go to Multiplayer', onAction: () => navigation.popTo('Multiplayer') };
  }

  return <StatusView tone="amber" {...statusProps} {...getAction()} />;
}

function Room({ code }) {
  const session = useRoomSession(code);
  const isOnline = useIsOnline();
  const { hasJoined, ownMember, room, status, isChild } = session;

  if (hasJoined && ownMember) {
    return room.type === 'race' ? <Race session={session} /> : <SharedCanvas session={session} />;
  }

  function renderStatus() {
    if (!isOnline) return <OfflineView message="Drawing together needs a connection." />;
    if (status !== 'ended') return <LoadingView label="Joining the room" />;
    return isChild ? <ChildRefusalView /> : <RefusalView session={session} />;
  }

  return (
    <RoomFrame session={session} title="Draw together">
      {renderStatus()}
    </RoomFrame>
  );
}

export function RoomScreen({ route }) {
  return <Room key={route.params.code} code={route.params.code} />;
}
