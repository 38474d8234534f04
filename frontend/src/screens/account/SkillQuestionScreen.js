import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import showcase from '../../../assets/showcase.json';
import { signIn } from '../../api/accountService';
import { ChoiceCard } from '../../components/account';
import { FormError } from '../../components/forms';
import { AppButton, AppText, GradientView, Picture, Screen } from '../../components/ui';
import { useIsMailEnabled } from '../../hooks/useIsMailEnabled';
import { useLayout } from '../../hooks/useLayout';
import { startSession } from '../../stores/sessionStore';
import { radii, spacing } from '../../styles';

const QUESTION = 'How much have you drawn?';
const SKILL_OPTIONS = [
  {
    level: 'new',
    title: "I'm new",
    subtitle: 'Start with simple lines and doodles',
    picture: showcase.sailboat,
    gradient: 'drawing',
  },
  {
    level: 'some',
    title: "I've drawn some",
    subtitle: 'Sketch things from life',
    picture: showcase.kingfisher,
    gradient: 'sketching',
  },
  {
    level: 'experienced',
    title: "I'm experienced",
    subtitle: 'Perspective, figures and warm-ups',
    picture: showcase.tiger,
    gradient: 'painting',
  },
];

export function SkillQuestionScreen({ navigation }) {
  const [skillLevel, setSkillLevel] = useState('new');
  const isMailEnabled = useIsMailEnabled();
  const pictureSize = useLayout().height < 760 ? 64 : 104;
  const guestSignIn = useMutation({
    mutationFn: async () => startSession(await signIn({ guest: true, skillLevel })),
  });

  const footer = (
    <>
      <FormError message={guestSignIn.error?.message} />
      <AppButton
        title="Start drawing"
        icon="brush"
        loading={guestSignIn.isPending}
        onPress={() => guestSignIn.mutate()}
      />
      {isMailEnabled && (
        <AppButton
          title="Create an account first"
          variant="text"
          onPress={() => navigation.navigate('Register', { skillLevel })}
        />
      )}
    </>
  );

  return (
    <Screen title="Your starting point" back="arrow" variant="form" footer={footer}>
      <View>
        <AppText role="heading" aria-level={2} variant="title">
          {QUESTION}
        </AppText>
        <AppText muted>This picks your first course. No account needed.</AppText>
      </View>
      <View role="radiogroup" aria-label={QUESTION} style={styles.options}>
        {SKILL_OPTIONS.map(({ level, title, subtitle, picture, gradient }) => (
          <ChoiceCard
            key={level}
            title={title}
            subtitle={subtitle}
            selected={level === skillLevel}
            onPress={() => setSkillLevel(level)}
            left={
              <GradientView gradient={gradient} style={styles.picture}>
                <Picture shapes={picture} size={pictureSize} />
              </GradientView>
            }
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  picture: { padding: spacing.xs, marginVertical: spacing.xs, borderRadius: radii.control },
});
