import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button, IconButton, Text } from '../../../components/index.js';
import { darkColors } from '../../../constants/colors.js';
import { MIN_TOUCH_SIZE, radii } from '../../../constants/theme.js';
import { fitSize, FULL_CROP, moveCropEdge, rotateCrop, rotateSize } from '../geometry.js';
import { FullScreenModal } from '../viewer/FullScreenModal.js';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];
// Keeps the handles clear of Android's back gesture at the screen edges.
const STAGE_MARGIN = 40;

function CornerHandle({ corner: [horizontalEdge, verticalEdge], crop, size, setCrop }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      setCrop((previousCrop) => moveCropEdge(previousCrop, horizontalEdge, changeX / size.width));
      setCrop((previousCrop) => moveCropEdge(previousCrop, verticalEdge, changeY / size.height));
    });
  const position = { left: crop[horizontalEdge] * size.width, top: crop[verticalEdge] * size.height };

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.handle, position]}>
        <View style={styles.handleDot} />
      </View>
    </GestureDetector>
  );
}

/** Lets the user crop and rotate `image` (`{ uri, width, height }`). `onConfirm` receives `{ rotation, crop }`. */
export function CropModal({ image, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [rotation, setRotation] = useState(0);
  const [crop, setCrop] = useState(FULL_CROP);
  const size = fitSize(rotateSize(image, rotation), stage);
  const maskWidths = {
    borderLeftWidth: crop.left * size.width,
    borderTopWidth: crop.top * size.height,
    borderRightWidth: (1 - crop.right) * size.width,
    borderBottomWidth: (1 - crop.bottom) * size.height,
  };

  function rotateImage() {
    setRotation((rotation + 90) % 360);
    setCrop(rotateCrop);
  }

  function handleDone() {
    onClose();
    if (crop !== FULL_CROP) {
      onConfirm({ rotation, crop });
    }
  }

  const footer = (
    <>
      <Text color="textSecondary" align="center">
        {t('media.cropHint')}
      </Text>
      <Button label={t('common.done')} icon="check" onPress={handleDone} />
    </>
  );

  return (
    <FullScreenModal
      title={t('media.cropTitle')}
      actions={<IconButton icon="rotate-right" label={t('media.rotate')} onPress={rotateImage} />}
      footer={footer}
      onClose={onClose}
    >
      <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
        <View style={[styles.centered, size]}>
          <Image
            source={{ uri: image.uri }}
            cachePolicy="memory"
            accessibilityLabel={t('media.kinds.image')}
            style={[rotateSize(size, rotation), { transform: [{ rotate: `${rotation}deg` }] }]}
          />
          <View style={[StyleSheet.absoluteFill, styles.mask, maskWidths]}>
            <View style={styles.selection} />
          </View>
          {CORNERS.map((corner) => (
            <CornerHandle key={corner.join()} corner={corner} crop={crop} size={size} setCrop={setCrop} />
          ))}
        </View>
      </View>
    </FullScreenModal>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  centered,
  stage: { ...centered, flex: 1, marginHorizontal: STAGE_MARGIN, marginVertical: MIN_TOUCH_SIZE / 2 },
  mask: { borderColor: darkColors.backdrop },
  selection: { flex: 1, borderWidth: 2, borderColor: darkColors.primary },
  handle: {
    ...centered,
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
  handleDot: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: darkColors.onPrimary,
    backgroundColor: darkColors.primary,
  },
});
