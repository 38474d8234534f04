import { useNavigation } from '@react-navigation/native';
import { isPremium } from '@sureline/core/access';
import { ListGroup, ListRow, Section } from '../../../components/ui';
import { useDownloads } from '../../../sync/downloads';
import { useOutboxItems } from '../../../sync/outbox';
import { formatEntitlement } from '../../premium/plans';

export function FeatureLinks({ user: { kind, entitlement } }) {
  const navigation = useNavigation();
  const isGuest = kind === 'guest';
  const hasPremium = isPremium(entitlement);
  return (
    <ListGroup>
      <ListRow
        icon="sparkles"
        tone="amber"
        title={hasPremium ? 'You have Premium' : 'Sureline Premium'}
        subtitle={hasPremium ? formatEntitlement(entitlement) : 'Every course and every trainer'}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon="happy"
        tone="orange"
        title="Family"
        subtitle="Profiles for your children"
        onPress={() => navigation.navigate(isGuest ? 'FamilyIntro' : 'Family')}
      />
      <ListRow
        icon="school"
        tone="green"
        title="Classes"
        subtitle="For teachers and their pupils"
        onPress={() => navigation.navigate(isGuest ? 'ClassIntro' : 'Classes')}
      />
    </ListGroup>
  );
}

function getSyncSummary(items) {
  const refusedCount = items.filter((item) => item.refusalMessage).length;
  if (refusedCount > 0)
    return { icon: 'alert-circle', tone: 'amber', subtitle: `${refusedCount} couldn't be sent` };
  if (items.length > 0)
    return { icon: 'cloud-upload', tone: 'amber', subtitle: `${items.length} waiting to be sent` };
  return { icon: 'cloud-done', tone: 'green', subtitle: 'Everything is synced' };
}

export function DeviceLinks() {
  const navigation = useNavigation();
  const downloadCount = useDownloads().length;
  const syncSummary = getSyncSummary(useOutboxItems());
  return (
    <Section title="On this device">
      <ListGroup>
        <ListRow
          icon="download"
          title="Downloads"
          subtitle={`${downloadCount} ready to draw offline`}
          onPress={() => navigation.navigate('Downloads')}
        />
        <ListRow title="Sync" {...syncSummary} onPress={() => navigation.navigate('Sync')} />
      </ListGroup>
    </Section>
  );
}
