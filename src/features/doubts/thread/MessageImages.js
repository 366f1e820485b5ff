import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/index.js';
import { radii } from '../../../constants/theme.js';
import { MediaImage } from '../../media/index.js';

/** The first image at full width, and any others side by side below it. A tap opens an image with zoom. */
export function MessageImages({ paths }) {
  const { t } = useTranslation();
  const [firstImage, ...otherImages] = paths.map((path, imageIndex) => (
    <View key={path} style={imageIndex > 0 ? styles.cell : null}>
      <MediaImage
        path={path}
        label={t('doubts.photoNumber', { number: imageIndex + 1 })}
        contentFit="cover"
        canZoom
        style={styles.image}
      />
    </View>
  ));

  return (
    <Column gap="xs">
      {firstImage}
      {otherImages.length > 0 ? <Row gap="xs">{otherImages}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  image: { width: '100%', aspectRatio: 1.6, borderRadius: radii.input },
});
