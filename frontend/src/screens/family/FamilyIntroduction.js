import { StyleSheet, View } from 'react-native';
import { FeatureIntroduction } from '../../components/account';
import { Avatar } from '../../components/family';
import { ListGroup, ListRow } from '../../components/ui';
import { spacing } from '../../styles';

/** The empty state. `children` are its buttons. */
export function FamilyIntroduction({ children }) {
  return (
    <FeatureIntroduction
      title="A Sureline of their own"
      illustration={
        <View style={styles.avatars}>
          <Avatar avatarId="frog" size={72} />
          <Avatar avatarId="fox" size={112} />
          <Avatar avatarId="owl" size={72} />
        </View>
      }
    >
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
    </FeatureIntroduction>
  );
}

const styles = StyleSheet.create({
  avatars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
