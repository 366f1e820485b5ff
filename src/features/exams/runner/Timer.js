import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { Icon, Row, Text } from '../../../components/index.js';
import { MIN_TOUCH_SIZE, radii } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatTimer } from '../../../utils/formatDate.js';

const WARNING_THRESHOLD_SEC = 5 * 60;
// Polling faster than once a second keeps a delayed interval from skipping a second.
const POLL_INTERVAL_MS = 250;

function getRemainingSec(session) {
  return Math.ceil(session.getRemainingMs() / SECOND_MS);
}

/** Holds the remaining time in its own state, so that a tick renders nothing else. */
export function Timer({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(session));
  const isEnding = remainingSec <= WARNING_THRESHOLD_SEC;
  const time = formatTimer(remainingSec * SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSec(getRemainingSec(session)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  return (
    <Row
      gap="xs"
      accessible
      role="timer"
      aria-label={t('exams.runner.timeLeft', { time })}
      style={[styles.timer, { backgroundColor: isEnding ? colors.live : colors.heroCard }]}
    >
      <Icon name={isEnding ? 'timer-alert-outline' : 'timer-outline'} size={16} color="onHero" />
      <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.3} style={styles.digits}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { minHeight: MIN_TOUCH_SIZE - 4, paddingHorizontal: 14, borderRadius: radii.pill },
  digits: { fontVariant: ['tabular-nums'] },
});
