import { useTranslation } from 'react-i18next';
import { Column, Icon, ProgressBar, Row, Text } from '../../../components/index.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { RichText } from '../RichText.js';

/** An option or outcome with the number of students behind it. `count` is null until the test is ranked. */
export function ResponseBar({ letter, text, count, isCorrect, paper }) {
  const { t } = useTranslation();
  const ratio = count / paper.participantCount;

  return (
    <Column gap="xs">
      <Row>
        {letter ? (
          <Text variant="bodyStrong" color={isCorrect ? 'success' : 'text'}>
            {letter}
          </Text>
        ) : null}
        <Column isFlexible>
          {text ? (
            <RichText text={text} formulas={paper.formulas} variant="body" color={letter ? 'text' : 'textSecondary'} />
          ) : null}
        </Column>
        {isCorrect ? <Icon name="check-circle" size={16} color="success" /> : null}
        {count === null ? null : (
          <Text variant="caption" color="textSecondary">
            {`${formatPercent(ratio)} (${count})`}
          </Text>
        )}
      </Row>
      {count === null ? null : (
        <ProgressBar
          progress={ratio}
          height={6}
          label={t('courses.studentCount', { count })}
          color={isCorrect ? 'success' : 'textSecondary'}
        />
      )}
    </Column>
  );
}
