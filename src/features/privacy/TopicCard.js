import { Card, IconTile, Row, Text } from '../../components/index.js';

export function TopicCard({ icon, tone, title, message }) {
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={36} />
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
}
