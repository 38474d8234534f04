import { PASSWORD_LENGTH, PASSWORD_PICTURES } from '@sureline/core/classroom';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText, Picture } from '../ui';

/** The slots of a picture password. Those beyond `pictureIds` show their number. */
export function PasswordPictures({ pictureIds, slotSize }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: PASSWORD_LENGTH }, (_value, index) => {
        const picture = PASSWORD_PICTURES[pictureIds[index]];
        return (
          <View
            key={index}
            style={[
              styles.slot,
              { width: slotSize, height: slotSize },
              picture && styles.filledSlot,
            ]}
          >
            {picture ? (
              <Picture shapes={picture.shapes} size={slotSize * 0.8} label={picture.name} />
            ) : (
              <AppText variant="title" muted>
                {index + 1}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  filledSlot: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.paper },
});
