import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isImageRequired } from '../../../functions/domain/doubts.js';
import { Avatar, Card, Column, Icon, IconTile, Row, Text, Touchable } from '../../components/index.js';
import { radii, spacing } from '../../constants/theme.js';
import { useUser } from '../../contexts/UserContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { formatAge } from '../../utils/formatDate.js';
import { MediaImage } from '../media/index.js';
import { formatAssignee } from './formatAssignee.js';
import { DoubtAgePill, DoubtStatusPill } from './DoubtPills.js';

function Detail({ icon, text, isFlexible }) {
  return (
    <Row gap="xs" isFlexible={isFlexible}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

function DoubtCard({ doubt, leading, title, subtitle, pill, children }) {
  const { t } = useTranslation();
  const user = useUser();
  const isStacked = useIsLargeText();
  const imageCount = doubt.images.length;
  // To save mobile data, a list downloads a photo only where the text does not identify the doubt.
  const hasThumbnail = imageCount > 0 && isImageRequired(doubt.text);

  return (
    <Card>
      <Touchable onPress={() => router.push(`/doubt/${doubt.id}`)} style={styles.summary}>
        <Row gap="md">
          {leading}
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
            {isStacked ? <Row>{pill}</Row> : null}
          </Column>
          {isStacked ? null : pill}
        </Row>
        <Row gap="md">
          <Text numberOfLines={3} style={styles.question}>
            {doubt.text || t('doubts.photoQuestion')}
          </Text>
          {hasThumbnail ? (
            <MediaImage
              path={doubt.images[0]}
              label={t('doubts.photoNumber', { number: 1 })}
              contentFit="cover"
              canZoom={false}
              style={styles.thumbnail}
            />
          ) : null}
        </Row>
        <Row gap="md">
          <Detail icon="human-male-board" text={formatAssignee(doubt, user)} isFlexible />
          {imageCount > 0 ? <Detail icon="image-outline" text={t('doubts.photoCount', { count: imageCount })} /> : null}
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}

export function StudentDoubtCard({ doubt, now }) {
  return (
    <DoubtCard
      doubt={doubt}
      leading={<IconTile icon="chat-question-outline" tone={doubt.status === 'closed' ? 'neutral' : 'accent'} />}
      title={doubt.subject}
      subtitle={formatAge(doubt.updatedAt, now)}
      pill={<DoubtStatusPill status={doubt.status} />}
    />
  );
}

/** `children` render below the tappable summary. */
export function StaffDoubtCard({ doubt, batchName, now, children }) {
  return (
    <DoubtCard
      doubt={doubt}
      leading={<Avatar name={doubt.studentName} />}
      title={doubt.studentName}
      subtitle={[doubt.subject, batchName].filter(Boolean).join(' · ')}
      pill={<DoubtAgePill doubt={doubt} now={now} />}
    >
      {children}
    </DoubtCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  question: { flex: 1 },
  thumbnail: { width: 96, height: 60, borderRadius: radii.input },
});
