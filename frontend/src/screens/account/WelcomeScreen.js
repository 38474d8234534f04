import { Image, StyleSheet, View } from 'react-native';
import { ShowcaseLayout } from '../../components/account';
import {
  AppButton,
  AppText,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Tag,
  TipCard,
} from '../../components/ui';
import { useIsMailEnabled } from '../../hooks/useIsMailEnabled';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionStore } from '../../stores/sessionStore';
import { cardShadow, radii, sizes, spacing } from '../../styles';

const HEADING = {
  title: 'Draw with a sure hand',
  message: 'Short lessons that coach every line you make.',
};
const INVITATION_HEADING = {
  title: "You're invited to draw",
  message: 'Choose Me or sign in to join your friend.',
};

const AUDIENCES = [
  {
    routeName: 'SkillQuestion',
    icon: 'brush',
    tone: 'blue',
    title: 'Me',
    subtitle: 'Learn, warm up or unwind',
  },
  {
    routeName: 'FamilyIntro',
    icon: 'happy',
    tone: 'orange',
    title: 'A child, with a grown-up',
    subtitle: 'Spoken steps and stickers',
  },
  {
    routeName: 'ClassIntro',
    icon: 'school',
    tone: 'green',
    title: 'Join my class',
    subtitle: 'Or start one, if you teach',
  },
];

function WelcomeNotice({ hasSessionExpired }) {
  if (!useIsOnline()) {
    return (
      <TipCard
        icon="cloud-offline"
        tone="gray"
        title="You're offline"
        message="Connect once to get started. After that you can draw anywhere."
      />
    );
  }
  if (!hasSessionExpired) return null;
  return (
    <TipCard
      icon="key"
      title="You've been signed out"
      message="Any work that hadn't synced is kept on this device until you sign back in."
    />
  );
}

export function WelcomeScreen({ navigation, route }) {
  const isMailEnabled = useIsMailEnabled();
  const hasSessionExpired = useSessionStore((state) => state.hasSessionExpired);
  return (
    <Screen>
      <View style={styles.header}>
        <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
        <AppText role="heading" variant="title" style={styles.name}>
          Sureline
        </AppText>
        {(isMailEnabled || hasSessionExpired) && (
          <AppButton
            title="Sign in"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </View>
      <WelcomeNotice hasSessionExpired={hasSessionExpired} />
      <ShowcaseLayout
        pictureNames={['kingfisher', 'foxInProgress', 'tiger']}
        gradient="doodling"
        badge={
          <Tag label="Smooth and sure" icon="checkmark-circle" tone="green" style={cardShadow} />
        }
        {...(route.params?.isInvited ? INVITATION_HEADING : HEADING)}
      >
        <Section title="Who's drawing?">
          <ListGroup>
            {AUDIENCES.map(({ routeName, ...rowProps }) => (
              <ListRow
                key={routeName}
                onPress={() => navigation.navigate(routeName)}
                {...rowProps}
              />
            ))}
          </ListGroup>
        </Section>
      </ShowcaseLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: { width: 36, height: 36, borderRadius: radii.control },
  name: { flex: 1 },
});
