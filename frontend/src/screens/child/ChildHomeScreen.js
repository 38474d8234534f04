import { OpenRoomCard } from '../../components/rooms';
import { Grid, QueryView, StatusView } from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useChildDownloads } from '../../hooks/useFamily';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { getTileGradient } from '../../styles/childColors';
import { ActivityTile, FeaturedActivityCard } from './ActivityCards';
import { ChildTabScreen } from './ChildTabScreen';
import { useChildHome } from './useChildHome';

function HomeActivities() {
  const { featured, others } = useChildHome();
  const { isTablet, getColumnCount } = useLayout();
  if (!featured) return <StatusView icon="brush" title="New pictures are on their way" />;
  return (
    <>
      <FeaturedActivityCard activity={featured} />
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
  useChildDownloads([child]);
  return (
    <ChildTabScreen title={`Hello, ${child.displayName}!`}>
      <OpenRoomCard />
      <QueryView query={useCourses()}>{() => <HomeActivities />}</QueryView>
    </ChildTabScreen>
  );
}
