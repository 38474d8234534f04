import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../styles';
import { GradientView } from '../ui';
import { PictureStack } from './PictureStack';

/** Takes the space that the text leaves, and fits the pictures into it. */
export function PicturePanel({ gradient, style, ...stackProps }) {
  const [layout, setLayout] = useState(null);
  return (
    <GradientView
      gradient={gradient}
      style={[styles.panel, style]}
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

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
  },
});
