import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { Card } from './Card.js';
import { Column, Divider, Row } from './Layout.js';
import { PlaceholderRows, Skeleton, SkeletonBlock } from './Skeleton.js';

const BAR_HEIGHTS = [28, 52, 84, 120, 96, 64, 36];
const TAB_WIDTHS = [64, 56, 78, 40];
const OPTION_WIDTHS = ['40%', '55%', '35%', '48%'];

function PlaceholderParagraph() {
  return (
    <Column gap="md">
      <SkeletonBlock height={14} />
      <SkeletonBlock width="92%" height={14} />
      <SkeletonBlock width="60%" height={14} />
    </Column>
  );
}

function PlaceholderChart() {
  return (
    <Card gap="lg">
      <SkeletonBlock width="40%" height={18} />
      <Row align="flex-end" justify="space-between">
        {BAR_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} width="12%" height={height} radius={spacing.sm} />
        ))}
      </Row>
    </Card>
  );
}

export function ChartSkeleton() {
  return (
    <Skeleton>
      <PlaceholderChart />
    </Skeleton>
  );
}

/** Three `StatCard`s above an optional chart and a few rows. */
export function StatsSkeleton({ hasChart = true }) {
  return (
    <Skeleton>
      <Row>
        {[0, 1, 2].map((cardIndex) => (
          <Card key={cardIndex} gap="sm" style={styles.statCard}>
            <SkeletonBlock width="50%" height={22} />
            <SkeletonBlock width="85%" />
          </Card>
        ))}
      </Row>
      {hasChart ? <PlaceholderChart /> : null}
      <PlaceholderRows count={hasChart ? 2 : 4} />
    </Skeleton>
  );
}

/** One document: a card with its title and text, above a few rows. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <Card gap="lg">
        <Column gap="md">
          <SkeletonBlock width="75%" height={22} />
          <SkeletonBlock width="45%" />
        </Column>
        <Divider />
        <PlaceholderParagraph />
      </Card>
      <PlaceholderRows count={2} />
    </Skeleton>
  );
}

export function QuestionSkeleton() {
  return (
    <Skeleton>
      <Column gap="lg" style={styles.questionText}>
        <SkeletonBlock width="40%" height={20} />
        <PlaceholderParagraph />
      </Column>
      {OPTION_WIDTHS.map((width) => (
        <Card key={width} style={styles.option}>
          <SkeletonBlock width={30} height={30} radius={radii.pill} />
          <SkeletonBlock width={width} height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** The strip of `PagerTabs` above `children`, the skeleton of its first page. */
export function TabsSkeleton({ children }) {
  return (
    <>
      <Row gap="xl" style={styles.tabStrip}>
        {TAB_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={14} color="border" />
        ))}
      </Row>
      <Divider style={styles.tabDivider} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  statCard: { flex: 1, padding: spacing.md },
  questionText: { paddingBottom: spacing.md },
  option: { flexDirection: 'row', alignItems: 'center', padding: 13, borderRadius: radii.button },
  tabStrip: { paddingVertical: spacing.xs },
  tabDivider: { marginHorizontal: -spacing.lg, marginBottom: 2 },
});
