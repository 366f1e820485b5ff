import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { buildUpiLink } from '../../../../functions/domain/fees.js';
import { Button, Card, Column, IconButton, ListRow, Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { showToast } from '../../../services/toast.js';
import { formatRecordAmount } from '../invoiceText.js';

const QR_CODE_SIZE = 164;

export function UpiPayeeCard({ invoice, payee }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyAction = useAction(() => setStringAsync(payee.upiId), { successMessage: t('fees.upi.copied') });
  const note = `${invoice.studentName} ${invoice.batchName}`;
  const upiLink = buildUpiLink({ ...payee, amount: invoice.amount, note });

  function openUpiApp() {
    openURL(upiLink).catch(() => showToast(t('fees.upi.noApp'), 'info'));
  }

  return (
    <Card gap="sm">
      <Column gap="sm" align="center">
        <Text variant="title">{formatRecordAmount(invoice)}</Text>
        <View
          accessible
          role="img"
          aria-label={t('fees.upi.qrCode')}
          style={[styles.qrCode, { backgroundColor: colors.paper, borderColor: colors.border }]}
        >
          <QRCode value={upiLink} size={QR_CODE_SIZE} ecl="L" color={colors.ink} backgroundColor={colors.paper} />
        </View>
      </Column>
      <ListRow
        title={payee.upiId}
        subtitle={payee.payeeName}
        action={<IconButton icon="content-copy" label={t('fees.upi.copy')} onPress={copyAction.run} />}
      />
      <Button label={t('fees.upi.openApp')} icon="open-in-new" variant="secondary" onPress={openUpiApp} />
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
