import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Card } from './Card.js';
import { Column, Row } from './Layout.js';
import { RowGroup } from './ListRow.js';

export function SkeletonBlock({ width = '100%', height = 12, radius = radii.input, color = 'surfaceMuted' }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
}

/** Groups placeholder blocks into one element that screen readers announce as loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

function PlaceholderRow({ style }) {
  return (
    <Row gap="md" style={style}>
      <SkeletonBlock width={44} height={44} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="45%" />
      </Column>
    </Row>
  );
}

export function PlaceholderRows({ count }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, rowIndex) => (
        <PlaceholderRow key={rowIndex} style={styles.row} />
      ))}
    </RowGroup>
  );
}

export function RowsSkeleton({ count = 5 }) {
  return (
    <Skeleton>
      <PlaceholderRows count={count} />
    </Skeleton>
  );
}

export function CardsSkeleton({ count = 3 }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <PlaceholderRow />
          <SkeletonBlock height={8} />
          <SkeletonBlock width="55%" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton>
      {['30%', '45%', '25%', '35%'].map((labelWidth) => (
        <Column key={labelWidth} gap="sm">
          <SkeletonBlock width={labelWidth} height={16} />
          <SkeletonBlock height={52} />
        </Column>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
