import { useNavigation } from '@react-navigation/native';
import { buildPracticeWeek, MAX_FAMILY_CHILDREN } from '@sureline/core/family';
import { getSum } from '@sureline/core/geometry';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, PinResetForm, PracticeMetrics } from '../../components/family';
import {
  AppButton,
  AppText,
  Dialog,
  Grid,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  showToast,
} from '../../components/ui';
import { useFamily } from '../../hooks/useFamily';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useCurrentUser } from '../../stores/sessionStore';
import { sizes, spacing } from '../../styles';
import { ChildCard } from './ChildCard';

/** The empty state. `children` are its buttons. */
function FamilyIntroduction({ children }) {
  return (
    <View style={styles.introduction}>
      <View style={styles.avatars}>
        <Avatar avatarId="frog" size={72} />
        <Avatar avatarId="fox" size={112} />
        <Avatar avatarId="owl" size={72} />
      </View>
      <AppText variant="title" centered>
        A Sureline of their own
      </AppText>
      <ListGroup>
        <ListRow
          icon="volume-high"
          title="No reading needed"
          subtitle="Big pictures, spoken steps, games and stickers."
        />
        <ListRow
          icon="shield-checkmark"
          tone="green"
          title="No ads, prices or strangers"
          subtitle="Leaving their profile takes your PIN."
        />
        <ListRow
          icon="heart"
          tone="orange"
          title="Draw together"
          subtitle="See their pictures, share a canvas or have a race."
        />
      </ListGroup>
      {children}
    </View>
  );
}

function FamilyDashboard({ overviews }) {
  const navigation = useNavigation();
  const adultId = useCurrentUser().id;
  const today = useToday();
  const { isTablet } = useLayout();
  const [isChangingPin, setIsChangingPin] = useState(false);
  const weeks = overviews.map(({ activities }) => buildPracticeWeek(activities, today));

  function handlePinSaved() {
    setIsChangingPin(false);
    showToast('PIN changed');
  }

  return (
    <>
      <PracticeMetrics
        minutes={getSum(weeks.map((week) => week.minutes))}
        lessonCount={getSum(weeks.map((week) => week.lessonCount))}
        pictureCount={getSum(overviews.map((overview) => overview.pictureCount))}
        starCount={getSum(overviews.map((overview) => overview.starCount))}
      />
      <Section title="Children">
        <Grid columnCount={isTablet ? 2 : 1}>
          {overviews.map(({ child }, index) => (
            <ChildCard key={child.id} child={child} week={weeks[index]} />
          ))}
          <ListGroup>
            {overviews.length < MAX_FAMILY_CHILDREN && (
              <ListRow
                icon="person-add"
                tone="green"
                title="Add a child"
                onPress={() => navigation.navigate('AddChild')}
              />
            )}
            <ListRow icon="keypad" title="Change PIN" onPress={() => setIsChangingPin(true)} />
          </ListGroup>
        </Grid>
      </Section>
      {isChangingPin && (
        <Dialog title="Change PIN" onClose={() => setIsChangingPin(false)}>
          <PinResetForm adultId={adultId} onSaved={handlePinSaved} />
        </Dialog>
      )}
    </>
  );
}

export function FamilyScreen({ navigation }) {
  const isGuest = useCurrentUser().kind === 'guest';
  const familyQuery = useFamily();

  function renderFamily({ overviews }) {
    if (overviews.length > 0) return <FamilyDashboard overviews={overviews} />;
    return (
      <FamilyIntroduction>
        <AppButton
          title="Add a child"
          icon="person-add"
          onPress={() => navigation.navigate('AddChild')}
        />
      </FamilyIntroduction>
    );
  }

  return (
    <Screen title="Family" back="arrow">
      {isGuest ? (
        <FamilyIntroduction>
          <AppText muted centered>
            A child's profile belongs to a grown-up's account, which is free.
          </AppText>
          <AppButton
            title="Create an account"
            onPress={() => navigation.replace('Register', { next: 'Family' })}
          />
        </FamilyIntroduction>
      ) : (
        <QueryView query={familyQuery}>{renderFamily}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  avatars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
