import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { radii, sizes, spacing } from '../../styles';
import { AppText, GradientView } from '../ui';
import { PictureStack } from './PictureStack';

/** Takes the space that the text leaves, and fits the pictures into it. */
function PicturePanel({ gradient, ...stackProps }) {
  const [layout, setLayout] = useState(null);
  return (
    <GradientView
      gradient={gradient}
      style={styles.panel}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout?.width > 0 && (
        <PictureStack
          maxWidth={layout.width * 0.86}
          maxHeight={layout.height * 0.82}
          {...stackProps}
        />
      )}
    </GradientView>
  );
}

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
  panel: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
  },
  content: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center', gap: spacing.md },
  textColumn: { width: 420, paddingRight: spacing.lg },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
