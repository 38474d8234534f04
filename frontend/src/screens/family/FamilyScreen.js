import { useNavigation } from '@react-navigation/native';
import { buildPracticeWeek, MAX_FAMILY_CHILDREN } from '@sureline/core/family';
import { getSum } from '@sureline/core/geometry';
import { useState } from 'react';
import { RegistrationPrompt } from '../../components/account';
import { PinResetForm, PracticeMetrics } from '../../components/family';
import {
  AppButton,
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
import { ChildCard } from './ChildCard';
import { FamilyIntroduction } from './FamilyIntroduction';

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
          <RegistrationPrompt
            reason="A child's profile belongs to a grown-up's account, which is free."
            nextRouteName="Family"
          />
        </FamilyIntroduction>
      ) : (
        <QueryView query={familyQuery}>{renderFamily}</QueryView>
      )}
    </Screen>
  );
}
