import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { CANVAS_SIZE } from '@sureline/core/drawing';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { recordPicture } from './paint';

const EMPTY_PICTURE = recordPicture(() => {});

/** Shows `picture`, then `overlay` if given, through `viewport`. All three are shared values. */
export const PictureView = memo(function PictureView({ picture, overlay, viewport, size }) {
  const currentPicture = useDerivedValue(() => picture.get() ?? EMPTY_PICTURE);
  const currentOverlay = useDerivedValue(() => overlay?.get() ?? EMPTY_PICTURE);
  const transform = useDerivedValue(() => {
    const { zoom, x, y } = viewport.get();
    return [{ scale: size / CANVAS_SIZE }, { translateX: x }, { translateY: y }, { scale: zoom }];
  });
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={currentPicture} />
        <Picture picture={currentOverlay} />
      </Group>
    </Canvas>
  );
});
