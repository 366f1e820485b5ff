import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, NetworkButton, Notice, Pill, Row, Text } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { formatAge } from '../../../utils/formatDate.js';
import { formatRecordAmount, formatReference, formatStudentName } from '../invoiceText.js';
import { useFeeAdminActions } from './queries.js';
import { StudentRow } from './StudentRow.js';

function ReferenceHeader({ review }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {t('fees.receipt.lines.reference')}
        </Text>
        <Text variant="heading" selectable>
          {review.reference ? formatReference(review.reference) : t('fees.approvals.noReference')}
        </Text>
      </Column>
      <Pill label={t(`fees.methods.${review.method}`)} tone="info" />
    </Row>
  );
}

/** The payer and the amount, above `children`, which are `DecisionButton`s. */
function ReviewDecision({ review, children }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Divider />
      <StudentRow
        record={review}
        title={review.studentId ? formatStudentName(review) : t('fees.unmatched.unknownPayer')}
        subtitle={[review.batchName, formatAge(review.createdAt)].filter(Boolean).join(' · ')}
        trailing={
          <Column>
            <Text variant="heading">{formatRecordAmount(review)}</Text>
          </Column>
        }
      />
      <Row canWrap>{children}</Row>
    </Column>
  );
}

function DecisionButton({ review, label, ...buttonProps }) {
  const accessibilityLabel = `${label}: ${formatStudentName(review)}`;
  return (
    <NetworkButton
      label={label}
      accessibilityLabel={accessibilityLabel}
      isCompact
      style={styles.button}
      {...buttonProps}
    />
  );
}

/** Shows every pending claim to one UPI reference. */
export function ClaimsCard({ claims, onConfirm, onReject }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ReferenceHeader review={claims[0]} />
      {claims.length > 1 ? (
        <Notice
          tone="warning"
          title={t('fees.claims.competingTitle', { claimCount: claims.length })}
          message={t('fees.claims.competingMessage')}
        />
      ) : null}
      {claims.map((claim) => (
        <ReviewDecision key={claim.id} review={claim}>
          <DecisionButton
            review={claim}
            label={t('fees.claims.reject')}
            variant="secondary"
            onPress={() => onReject(claim)}
          />
          <DecisionButton review={claim} label={t('fees.claims.confirm')} onPress={() => onConfirm(claim)} />
        </ReviewDecision>
      ))}
    </Card>
  );
}

/** Shows received money that settled no invoice. */
export function UnmatchedPaymentCard({ review }) {
  const { t } = useTranslation();
  const { resolveUnmatchedPayment } = useFeeAdminActions();
  const resolveAction = useAction(resolveUnmatchedPayment, { successMessage: t('fees.unmatched.resolved') });

  async function confirmResolution(status) {
    const isConfirmed = await requestConfirmation({
      title: t(`fees.unmatched.${status}.title`, { amount: formatRecordAmount(review) }),
      message: t(`fees.unmatched.${status}.message`),
      confirmLabel: t(`fees.unmatched.${status}.action`),
    });
    if (isConfirmed) {
      await resolveAction.run(review.id, status);
    }
  }

  function renderButton(status, variant) {
    return (
      <DecisionButton
        review={review}
        label={t(`fees.unmatched.${status}.action`)}
        variant={variant}
        isDisabled={resolveAction.isPending}
        onPress={() => confirmResolution(status)}
      />
    );
  }

  return (
    <Card>
      <ReferenceHeader review={review} />
      <Notice tone="warning" title={t(`fees.unmatched.causes.${review.cause}`)} message={t('fees.unmatched.message')} />
      <ReviewDecision review={review}>
        {renderButton('refunded', 'secondary')}
        {review.studentName ? renderButton('applied', 'primary') : null}
      </ReviewDecision>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 130 },
});
