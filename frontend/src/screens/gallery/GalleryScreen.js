import { AdBanner } from '../../components/ads';
import { ArtworkGrid } from '../../components/gallery';
import { Screen, StatusView } from '../../components/ui';

export function GalleryScreen({ navigation }) {
  const emptyView = (
    <StatusView
      icon="images"
      title="Finish a lesson to see your art here"
      actionTitle="Find a lesson"
      onAction={() => navigation.navigate('Courses')}
    />
  );
  return (
    <Screen title="Gallery" variant="fixed">
      <ArtworkGrid emptyView={emptyView} />
      <AdBanner />
    </Screen>
  );
}
