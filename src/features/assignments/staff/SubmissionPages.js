import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible.js';
import { FileViewer } from '../../media/index.js';

/** Shows one of the submitted `files` at a time. Each file keeps its own rotation. */
export function SubmissionPages({ files, isFullScreen, onToggleFullScreen }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [fileIndex, setFileIndex] = useState(0);
  const [rotationsByPath, setRotationsByPath] = useState({});
  const path = files[fileIndex];
  const rotation = rotationsByPath[path] ?? 0;

  const toolbar = (
    <Row style={styles.toolbar}>
      <IconButton
        icon="chevron-left"
        label={t('media.previousFile')}
        isDisabled={fileIndex === 0}
        onPress={() => setFileIndex(fileIndex - 1)}
      />
      <Text variant="bodyStrong" accessibilityLiveRegion="polite" maxFontSizeMultiplier={1.4}>
        {t('assignments.fileNumber', { number: fileIndex + 1, total: files.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('media.nextFile')}
        isDisabled={fileIndex === files.length - 1}
        onPress={() => setFileIndex(fileIndex + 1)}
      />
      <Column isFlexible />
      <IconButton
        icon="rotate-right"
        label={t('media.rotate')}
        onPress={() => setRotationsByPath({ ...rotationsByPath, [path]: (rotation + 90) % 360 })}
      />
      <IconButton
        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
        label={t(isFullScreen ? 'assignments.exitFullScreen' : 'assignments.fullScreen')}
        onPress={onToggleFullScreen}
      />
    </Row>
  );

  return (
    <>
      {isKeyboardVisible ? null : toolbar}
      <Column isFlexible style={styles.viewer}>
        <FileViewer key={path} path={path} rotation={rotation} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  viewer: { overflow: 'hidden' },
});
