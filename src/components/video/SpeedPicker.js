import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterPill } from '../FilterPills.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';
import { PLAYBACK_RATES } from './usePlaybackRate.js';

export function formatPlaybackRate(playbackRate) {
  return `${playbackRate}×`;
}

/** Drawn over the video, because a bottom sheet would open behind the full-screen modal. */
export function SpeedPicker({ playbackRate, onChange }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" align="center">
      <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.3}>
        {t('recordings.player.speed')}
      </Text>
      <Row canWrap justify="center" role="radiogroup" aria-label={t('recordings.player.speed')} style={styles.options}>
        {PLAYBACK_RATES.map((rate) => (
          <Column key={rate} style={styles.option}>
            <FilterPill
              label={formatPlaybackRate(rate)}
              isSelected={rate === playbackRate}
              onPress={() => onChange(rate)}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { maxWidth: 310, rowGap: 0 },
  option: { minWidth: 80 },
});
