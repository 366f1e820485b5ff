import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterPill } from '../FilterPills.js';
import { Column, Row } from '../Layout.js';
import { PLAYBACK_RATES } from './usePlaybackRate.js';

export function formatPlaybackRate(playbackRate) {
  return `${playbackRate}×`;
}

/** Replaces the other controls while it is open, because a bottom sheet would open behind the full-screen modal. */
export function SpeedPicker({ playbackRate, onChange }) {
  const { t } = useTranslation();
  return (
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
  );
}

const styles = StyleSheet.create({
  options: { rowGap: 0 },
  option: { minWidth: 88 },
});
