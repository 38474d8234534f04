import { ShowcaseLayout } from '../../components/account';
import { AppButton, AppText, ListGroup, ListRow, Screen, Surface } from '../../components/ui';
import { useIsMailEnabled } from '../../hooks/useIsMailEnabled';
import { MailDisabledNotice } from './MailDisabledNotice';

function AccountButtons({ navigation, next, registerTitle, variant }) {
  if (!useIsMailEnabled()) return <MailDisabledNotice />;
  return (
    <>
      <AppButton
        title={registerTitle}
        variant={variant}
        onPress={() => navigation.navigate('Register', { next })}
      />
      <AppButton
        title="I already have an account"
        variant="text"
        onPress={() => navigation.navigate('SignIn', { next })}
      />
    </>
  );
}

export function FamilyIntroScreen({ navigation }) {
  return (
    <Screen title="Drawing with a child" back="arrow">
      <ShowcaseLayout
        pictureNames={['turtle', 'whale', 'penguin']}
        gradient="drawing"
        title="A grown-up goes first"
        message="A parent or carer makes the account, then adds a profile for each child."
      >
        <ListGroup>
          <ListRow
            icon="volume-high"
            tone="green"
            title="No reading needed"
            subtitle="Spoken steps, big buttons and stickers"
          />
          <ListRow
            icon="shield-checkmark"
            title="No ads and no strangers"
            subtitle="You can see and delete everything"
          />
        </ListGroup>
        <AccountButtons
          navigation={navigation}
          next="Family"
          registerTitle="Create the grown-up's account"
        />
      </ShowcaseLayout>
    </Screen>
  );
}

export function ClassIntroScreen({ navigation }) {
  return (
    <Screen title="Drawing in class" back="arrow">
      <ShowcaseLayout
        pictureNames={['sailboat', 'penguin', 'cottage']}
        gradient="painting"
        title="Draw with your class"
        message="Pupils need only the code from their teacher."
      >
        <AppButton
          title="Join my class"
          icon="school"
          size="large"
          onPress={() => navigation.navigate('JoinClass')}
        />
        <Surface>
          <AppText variant="strong">Are you the teacher?</AppText>
          <AppText variant="small" muted>
            Set up a class, give out lessons and see who needs a hand.
          </AppText>
          <AccountButtons
            navigation={navigation}
            next="Classes"
            registerTitle="Create a teacher's account"
            variant="outline"
          />
        </Surface>
      </ShowcaseLayout>
    </Screen>
  );
}
