import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../styles';

/** Below this height the screen is a phone on its side, however wide it is. */
const SHORT_MAX_HEIGHT = 500;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const contentWidth = Math.min(width, sizes.contentMaxWidth) - 2 * spacing.lg;
  return {
    width,
    height,
    contentWidth,
    isTablet: width >= sizes.tabletMinWidth,
    isLandscape: width > height,
    isShort: height < SHORT_MAX_HEIGHT && width > height,
    getColumnCount: (minItemWidth) =>
      Math.max(1, Math.floor((contentWidth + spacing.md) / (minItemWidth + spacing.md))),
  };
}
