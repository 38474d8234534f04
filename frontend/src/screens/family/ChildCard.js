import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar, PracticeChart } from '../../components/family';
import { DrawWithChildButtons } from '../../components/rooms';
import { AppButton, ListRow, Surface } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles';
import { switchProfile } from './switchProfile';

export function ChildCard({ child, week }) {
  const navigation = useNavigation();
  // Cards that are side by side keep the same height.
  const hasChart = useLayout().isTablet || week.minutes > 0;
  return (
    <Surface variant="flush">
      <ListRow
        left={<Avatar avatarId={child.avatar} size={56} />}
        title={child.displayName}
        subtitle={
          week.minutes > 0
            ? `${week.minutes}\u00a0min of drawing this week`
            : 'No drawing yet this week'
        }
        onPress={() => navigation.navigate('Child', { childId: child.id })}
      />
      <View style={styles.body}>
        {hasChart && <PracticeChart days={week.days} barHeight={40} />}
        <AppButton
          title={`Switch to ${child.displayName}`}
          icon="swap-horizontal"
          onPress={() => switchProfile(child)}
        />
        <DrawWithChildButtons child={child} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg, paddingTop: 0, gap: spacing.md } });
