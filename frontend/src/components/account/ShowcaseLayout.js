import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../styles';
import { AppText } from '../ui';
import { PicturePanel } from './PicturePanel';

/** A Screen's content: a panel of pictures above, or beside, a heading and `children`. */
export function ShowcaseLayout({ pictureNames, gradient, badge, title, message, children }) {
  const { isTablet, isLandscape } = useLayout();
  const hasColumns = isTablet && isLandscape;
  return (
    <View style={[styles.page, hasColumns && styles.columns]}>
      <PicturePanel names={pictureNames} gradient={gradient} badge={badge} />
      <View style={[styles.content, hasColumns && styles.textColumn]}>
        <View style={styles.heading}>
          <AppText role="heading" aria-level={2} variant={isTablet ? 'display' : 'title'} centered>
            {title}
          </AppText>
          {message && (
            <AppText muted centered>
              {message}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  content: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center', gap: spacing.md },
  textColumn: { width: 420, paddingRight: spacing.lg },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
