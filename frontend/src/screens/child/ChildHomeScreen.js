import { OpenRoomCard } from '../../components/rooms';
import { Grid, QueryView, StatusView } from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useChildDownloads } from '../../hooks/useFamily';
import { useLayout } from '../../hooks/useLayout';
import { useLatestOpenRoom } from '../../hooks/useRooms';
import { useCurrentUser } from '../../stores/sessionStore';
import { getTileGradient } from '../../styles/childColors';
import { ActivityTile, FeaturedActivityCard } from './ActivityCards';
import { ChildTabScreen } from './ChildTabScreen';
import { useChildHome } from './useChildHome';

/** Matches the surname's initial and the duplicate number of a roster name, as in "Sam T. (2)". */
const ROSTER_SUFFIX_PATTERN = / \S\.( \(\d+\))?$/;

function HomeActivities({ isAnnounced }) {
  const { featured, others } = useChildHome();
  const { isTablet, getColumnCount } = useLayout();
  if (!featured) return <StatusView icon="brush" title="New pictures are on their way" />;
  return (
    <>
      <FeaturedActivityCard activity={featured} isAnnounced={isAnnounced} />
      <Grid columnCount={isTablet ? getColumnCount(200) : 2}>
        {others.map((activity, index) => (
          <ActivityTile
            key={`${activity.kind}:${activity.id}`}
            activity={activity}
            gradient={getTileGradient(index + 1)}
          />
        ))}
      </Grid>
    </>
  );
}

export function ChildHomeScreen() {
  const child = useCurrentUser();
  const room = useLatestOpenRoom();
  useChildDownloads([child]);
  return (
    <ChildTabScreen title={`Hello, ${child.displayName.replace(ROSTER_SUFFIX_PATTERN, '')}!`}>
      {room && <OpenRoomCard room={room} />}
      <QueryView query={useCourses()}>{() => <HomeActivities isAnnounced={!room} />}</QueryView>
    </ChildTabScreen>
  );
}
