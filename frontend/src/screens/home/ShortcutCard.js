import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc, Surface } from '../../components/ui';

export function ShortcutCard({ icon, tone, title, caption, onPress }) {
  return (
    <Surface label={`${title}, ${caption}`} onPress={onPress} style={styles.card}>
      <IconDisc icon={icon} tone={tone} />
      <View>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" muted>
          {caption}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
