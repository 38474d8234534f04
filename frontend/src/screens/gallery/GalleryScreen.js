import { Screen } from '../../components/ui';

export function GalleryScreen() {
  return <Screen title="Gallery" />;
}
