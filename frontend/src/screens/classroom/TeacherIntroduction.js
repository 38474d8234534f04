import { StyleSheet } from 'react-native';
import { FeatureIntroduction } from '../../components/account';
import { ListGroup, ListRow } from '../../components/ui';
import { AvatarRow } from './AvatarRow';

/** The empty state. `children` are its buttons. */
export function TeacherIntroduction({ children }) {
  return (
    <FeatureIntroduction
      title="The whole class drawing in five minutes"
      illustration={<AvatarRow size={80} style={styles.centered} />}
    >
      <ListGroup>
        <ListRow
          icon="clipboard"
          title="Paste your class list"
          subtitle="We keep first names and initials only."
        />
        <ListRow
          icon="qr-code"
          tone="purple"
          title="Hand out picture cards"
          subtitle="Pupils need no e-mail and no typed password."
        />
        <ListRow
          icon="help-buoy"
          tone="amber"
          title="See who needs a hand"
          subtitle="Every picture, live, on one board."
        />
      </ListGroup>
      {children}
    </FeatureIntroduction>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
