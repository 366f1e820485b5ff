import { Card, Column, Divider, Row, Skeleton, SkeletonBlock } from '../../components/index.js';
import { PlaceholderRows } from '../../components/Skeleton.js';

const RECEIPT_VALUE_WIDTHS = ['20%', '35%', '30%', '40%', '45%', '25%'];

export function InvoicesSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="60%" height={22} />
        <SkeletonBlock height={8} />
      </Card>
      <PlaceholderRows count={3} />
    </Skeleton>
  );
}

export function ReceiptSkeleton() {
  return (
    <Skeleton>
      <Card gap="lg">
        <Column gap="md" align="center">
          <SkeletonBlock width={56} height={56} />
          <SkeletonBlock width="35%" height={28} />
          <SkeletonBlock width="40%" />
        </Column>
        <Divider />
        {RECEIPT_VALUE_WIDTHS.map((width) => (
          <Row key={width} justify="space-between">
            <SkeletonBlock width="25%" height={14} />
            <SkeletonBlock width={width} height={14} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

export function UpiPaymentSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={20} />
      <Card>
        <Column gap="lg" align="center">
          <SkeletonBlock width="25%" height={22} />
          <SkeletonBlock width={196} height={196} />
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock height={50} />
        </Column>
      </Card>
    </Skeleton>
  );
}
