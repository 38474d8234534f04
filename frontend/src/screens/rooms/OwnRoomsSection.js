import { canStartSession, isPremium } from '@sureline/core/access';
import { ROOM_TYPES } from '../../components/rooms';
import { ListGroup, ListRow, QueryView, Section, Tag, TipCard } from '../../components/ui';
import { useLessonSummary } from '../../hooks/useCourses';
import { useOwnRooms } from '../../hooks/useRooms';
import { useCurrentUser } from '../../stores/sessionStore';

function OwnRoomRow({ room, onPress }) {
  const { title, icon, tone } = ROOM_TYPES[room.type];
  const lessonTitle = useLessonSummary(room.lessonId)?.title;
  const subject = lessonTitle ?? room.prompt;
  const names = room.participants.map(({ name }) => name).join(', ');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={subject ? `${title}: ${subject}` : title}
      subtitle={names || 'Empty, and closing soon'}
      onPress={onPress}
    />
  );
}

function FreeSessionTag({ usedSessionCount }) {
  const entitlement = useCurrentUser()?.entitlement;
  if (isPremium(entitlement)) return null;
  return canStartSession({ entitlement, usedSessionCount }) ? (
    <Tag label="1 free session today" tone="green" />
  ) : (
    <Tag label="Free session used" tone="gray" />
  );
}

export function OwnRoomsSection({ onOpenRoom }) {
  const query = useOwnRooms();
  return (
    <Section
      title="Your sessions"
      action={query.data && <FreeSessionTag usedSessionCount={query.data.usedSessionCount} />}
    >
      <QueryView query={query}>
        {({ rooms }) =>
          rooms.length === 0 ? (
            <TipCard
              icon="people"
              tone="gray"
              title="Create a canvas and invite a friend"
              message="Rooms you can go back to will wait here."
            />
          ) : (
            <ListGroup>
              {rooms.map((room) => (
                <OwnRoomRow key={room.code} room={room} onPress={() => onOpenRoom(room.code)} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
