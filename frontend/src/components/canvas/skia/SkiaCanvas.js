import { isWithinDrawingLimits } from '@sureline/core/drawing';
import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { formatCount, showToast } from '../../ui';
import { PointerInput } from '../input/PointerInput';
import { createStrokeDelivery } from '../input/strokeDelivery';
import { useStrokeCapture } from '../input/useStrokeCapture';
import { DEFAULT_VIEWPORT } from '../input/viewport';
import { MarkLabel, PenLabel } from './CanvasLabel';
import { GhostPen } from './GhostPen';
import { createGuideCues } from './guideCues';
import { PictureView } from './PictureView';
import { ResetZoomButton } from './ResetZoomButton';
import { useDrawingPictures } from './useDrawingPictures';
import { useLiveScene } from './useLiveScene';
import { useRemoteInk } from './useRemoteInk';

const isLabel = (mark) => mark.text !== undefined;

function showDrawingFullToast() {
  showToast('This picture is full', {
    message: 'Save it, or undo a few lines to make room.',
    icon: 'alert-circle',
    tone: 'amber',
  });
}

/** The Skia implementation of DrawingCanvas, which documents the props. `size` is in pixels. */
export function SkiaCanvas({
  ref,
  size,
  strokes,
  layers,
  backdrop,
  marks,
  ghostPaths,
  ghostRepeatCount,
  tool,
  authorId,
  pressureEnabled,
  disabled,
  onStrokeStart,
  onPoint,
  onStroke,
  onStrokeCancel,
}) {
  const viewport = useSharedValue(DEFAULT_VIEWPORT);
  const shapeMarks = useMemo(() => marks.filter((mark) => !isLabel(mark)), [marks]);
  const { basePicture, recentPicture } = useDrawingPictures({
    strokes,
    layers,
    backdrop,
    marks: shapeMarks,
  });
  const scene = useLiveScene();
  const cues = useMemo(() => createGuideCues(scene), [scene]);
  const { pens, appendLiveInk, removeLiveInk } = useRemoteInk(scene, strokes);
  const ghostRef = useRef(null);

  // Live ink stays until the render that follows onStroke, so a finished stroke never flickers.
  const [endedInkKeys, setEndedInkKeys] = useState([]);
  useEffect(() => {
    if (endedInkKeys.length === 0) return;
    for (const key of endedInkKeys) scheduleOnUI(scene.removeInk, key);
    setEndedInkKeys((keys) => keys.filter((key) => !endedInkKeys.includes(key)));
  }, [endedInkKeys, scene]);

  const listenersRef = useRef(null);
  useLayoutEffect(() => {
    function endLiveInk(key) {
      cues.clearCues();
      setEndedInkKeys((keys) => [...keys, key]);
    }
    listenersRef.current = {
      onStrokeStart(header) {
        ghostRef.current?.stop();
        onStrokeStart?.(header);
      },
      onPoint(point, header) {
        cues.movePen(point, header.width);
        onPoint?.(point, header);
      },
      onStroke(stroke, key) {
        endLiveInk(key);
        if (isWithinDrawingLimits([...strokes, stroke])) {
          onStroke?.({ ...stroke, authorId });
        } else {
          showDrawingFullToast();
          onStrokeCancel?.(stroke);
        }
      },
      onStrokeCancel(header, key) {
        endLiveInk(key);
        onStrokeCancel?.(header);
      },
    };
  });
  const [delivery] = useState(() => createStrokeDelivery(() => listenersRef.current));
  const handlePointer = useStrokeCapture({
    tool,
    pressureEnabled,
    disabled,
    viewport,
    scene,
    delivery,
  });

  const resetZoom = () => viewport.set(DEFAULT_VIEWPORT);
  useImperativeHandle(ref, () => ({
    lightSegments: cues.lightSegments,
    setDrifting: cues.setDrifting,
    appendLiveInk,
    removeLiveInk,
    replayGhost: ({ paths } = {}) => ghostRef.current?.replay(paths),
    resetZoom,
  }));

  const view = { viewport, size };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Drawing canvas, ${formatCount(strokes.length, 'stroke')}`}
        style={styles.surface}
      >
        <PictureView picture={basePicture} {...view} />
        <PictureView picture={recentPicture} overlay={scene.chunksPicture} {...view} />
        <PictureView picture={scene.tipPicture} {...view} />
        {marks.filter(isLabel).map((mark, index) => (
          <MarkLabel key={index} mark={mark} {...view} />
        ))}
        {pens.map((pen) => (
          <PenLabel key={pen.id} pen={pen} {...view} />
        ))}
        {ghostPaths.length > 0 && (
          <GhostPen
            ref={ghostRef}
            paths={ghostPaths}
            repeatCount={ghostRepeatCount}
            scene={scene}
            {...view}
          />
        )}
        <PointerInput size={size} onPointer={handlePointer} />
      </View>
      <ResetZoomButton viewport={viewport} onPress={resetZoom} />
    </>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
