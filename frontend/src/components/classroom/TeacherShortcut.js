import { useNavigation } from '@react-navigation/native';
import { getSum } from '@sureline/core/geometry';
import { useClasses } from '../../hooks/useClasses';
import { formatCount, ListGroup, ListRow } from '../ui';

/** Opens the user's only class, or their dashboard. It renders nothing for a user without classes. */
export function TeacherShortcut({ style }) {
  const navigation = useNavigation();
  const classes = useClasses().data ?? [];
  if (classes.length === 0) return null;

  const onlyClass = classes.length === 1 ? classes[0] : null;
  const pupilCount = getSum(classes.map((overview) => overview.pupilCount));
  const pictureCount = getSum(classes.map((overview) => overview.weekPictureCount));
  return (
    <ListGroup style={style}>
      <ListRow
        icon="school"
        tone="purple"
        title={onlyClass?.name ?? `Your ${classes.length} classes`}
        subtitle={`${formatCount(pupilCount, 'pupil')} · ${formatCount(pictureCount, 'picture')} this week`}
        onPress={() =>
          onlyClass
            ? navigation.navigate('Class', { classId: onlyClass.id })
            : navigation.navigate('Classes')
        }
      />
    </ListGroup>
  );
}
