import { StyleSheet, View } from 'react-native';
import { patchClass } from '../../api/classroomService';
import { AppButton, formatCount } from '../../components/ui';
import { useClassMutation } from '../../hooks/useClasses';
import { spacing } from '../../styles';

/** The two actions that apply to every pupil at once. */
export function ClassActions({ schoolClass, onShowGroups }) {
  const { id, groups, pensDownMs } = schoolClass;
  const update = useClassMutation(id, patchClass, "That didn't reach the class");
  const arePensDown = pensDownMs > 0;

  return (
    <View style={styles.row}>
      <AppButton
        title={groups.length > 0 ? `See ${formatCount(groups.length, 'group')}` : 'Draw in groups'}
        icon="people-outline"
        variant="outline"
        onPress={onShowGroups}
        style={styles.button}
      />
      <AppButton
        title={arePensDown ? 'Carry on' : 'Pens down'}
        icon={arePensDown ? 'play' : 'hand-left'}
        loading={update.isPending}
        onPress={() => update.mutate({ arePensDown: !arePensDown })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 140, paddingHorizontal: spacing.md },
});
