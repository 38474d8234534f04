import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../styles';
import { Screen } from '../ui';
import { PicturePanel } from './PicturePanel';

const PICTURE_NAMES = ['sailboat', 'kingfisher', 'cottage'];

/** A Screen for a short form. Tablets add pictures, and keep the fields above the keyboard. */
export function AccountFormScreen({ children, ...appBarProps }) {
  const { isTablet, isLandscape } = useLayout();
  const hasColumns = isTablet && isLandscape;
  return (
    <Screen contentStyle={hasColumns && styles.columns} {...appBarProps}>
      {isTablet && (
        <PicturePanel
          names={PICTURE_NAMES}
          gradient="drawing"
          style={!hasColumns && styles.banner}
        />
      )}
      <View style={[styles.form, hasColumns ? styles.formColumn : styles.centeredForm]}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xxl },
  banner: { flexGrow: 0, height: 300, marginBottom: spacing.lg },
  form: { gap: spacing.lg },
  centeredForm: { flexGrow: 1, width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
  formColumn: { width: 420, paddingTop: spacing.xxl, paddingRight: spacing.lg },
});
