import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../styles';
import { AppBar } from './AppBar';

/**
 * The frame of every screen: app bar (when `title` is set), safe areas and keyboard avoidance.
 * `variant` is 'scroll' (padded page), 'form' (narrow padded page) or 'fixed' (no padding or
 * scrolling, for canvases and virtualised lists). `footer` stays below the scrolling content.
 */
export function Screen({ variant = 'scroll', footer, contentStyle, children, ...appBarProps }) {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasAppBar = appBarProps.title !== undefined;
  const edges = {
    left: 'additive',
    right: 'additive',
    top: hasAppBar ? 'off' : 'additive',
    bottom: isInsideTabs ? 'off' : 'additive',
  };
  const columnStyle = [styles.column, variant === 'form' && styles.formColumn];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasAppBar && <AppBar {...appBarProps} />}
      <SafeAreaView edges={edges} style={styles.fill}>
        {variant === 'fixed' ? (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        ) : (
          <ScrollView
            // A page with no control of its own must take focus to scroll with a keyboard.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={columnStyle}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.md,
  },
  formColumn: { maxWidth: sizes.formMaxWidth },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
});
