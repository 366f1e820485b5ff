import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { fitSize, rotateSize } from '../geometry.js';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Scales `view` about `focus`, a point in the frame, and keeps the edges of `content` from entering the frame. */
function zoomView(view, requestedScale, focus, { frame, content }) {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  const maxX = Math.max(0, (content.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (content.height * scale - frame.height) / 2);
  return {
    scale,
    x: clamp(focusX - ((focusX - view.x) * scale) / view.scale, -maxX, maxX),
    y: clamp(focusY - ((focusY - view.y) * scale) / view.scale, -maxY, maxY),
  };
}

/** Fills its parent with an image that a pinch or a double tap enlarges. */
export function ZoomableImage({ uri, label, rotation = 0, onError }) {
  const { colors } = useTheme();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [imageSize, setImageSize] = useState({ width: 1, height: 1 });
  // Panning is off at normal size, so that an enclosing pager receives the swipe.
  const [isZoomed, setIsZoomed] = useState(false);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const layout = { frame, content: fitSize(rotateSize(imageSize, rotation), frame) };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      view.value = zoomView(view.value, view.value.scale * scaleChange, { x: focalX, y: focalY }, layout);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, view.value.scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      const { scale, x, y } = view.value;
      view.value = zoomView({ scale, x: x + event.changeX, y: y + event.changeY }, scale, event, layout);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((event) => {
      const scale = view.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      view.value = withTiming(zoomView(view.value, scale, event, layout), { duration: 200 });
      scheduleOnRN(setIsZoomed, scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: view.value.x }, { translateY: view.value.y }, { scale: view.value.scale }],
  }));

  function handleLayout({ nativeEvent }) {
    setFrame({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={({ source }) => setImageSize(source)}
            onError={onError}
            style={[rotateSize(frame, rotation), { transform: [{ rotate: `${rotation}deg` }] }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
