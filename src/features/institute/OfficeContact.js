import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, Section } from '../../components/index.js';
import { useInstitute } from '../../services/institute.js';
import { openDialer } from '../../utils/dialer.js';

/** The office's number and address. Renders nothing while Institute settings has neither. */
export function OfficeContact() {
  const { t } = useTranslation();
  const { name, address, phone } = useInstitute();

  if (!address && !phone) {
    return null;
  }
  return (
    <Section title={t('institute.office')}>
      <RowGroup>
        {phone ? (
          <ListRow
            icon="phone-outline"
            tone="success"
            title={t('institute.callOffice')}
            subtitle={phone}
            indicator={<Icon name="open-in-new" size={20} color="textSecondary" />}
            onPress={() => openDialer(phone)}
          />
        ) : null}
        {address ? <ListRow icon="map-marker-outline" tone="info" title={name} subtitle={address} /> : null}
      </RowGroup>
    </Section>
  );
}
