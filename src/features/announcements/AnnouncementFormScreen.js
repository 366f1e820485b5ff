import { Redirect, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STAFF_ROLES } from '../../../functions/domain/accounts.js';
import { ANNOUNCEMENT_KINDS, announcementSchema, EVERYONE } from '../../../functions/domain/announcements.js';
import {
  ChoiceField,
  DateTimeField,
  FormLoader,
  FormScreen,
  SelectField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries, mapQuery } from '../../hooks/queries.js';
import { useNewId } from '../../hooks/useNewId.js';
import { getInstituteDate } from '../../utils/formatDate.js';
import { useMyBatches } from '../courses/queries.js';
import { useAnnouncement, useAnnouncementActions } from './queries.js';

function getDefaultValues(announcement, audienceOptions) {
  const { audience, kind = 'general', title = '', body = '', eventAt = null } = announcement ?? {};
  const defaultAudiences = audienceOptions.length === 1 ? [audienceOptions[0].value] : [];
  return { audiences: audience ? [audience] : defaultAudiences, kind, title, body, eventAt };
}

function AnnouncementForm({ title, announcement, batchesQuery }) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const idPrefix = useNewId();
  const { postAnnouncement, editAnnouncement } = useAnnouncementActions();
  const audienceOptions = [
    ...(isAdmin ? [{ value: EVERYONE, label: t('announcements.everyone') }] : []),
    ...(batchesQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const kindOptions = ANNOUNCEMENT_KINDS.map((value) => ({ value, label: t(`announcements.kinds.${value}`) }));
  const form = useSchemaForm(announcementSchema, getDefaultValues(announcement, audienceOptions));
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(announcement ? 'common.save' : 'announcements.post')}
      successMessage={t(announcement ? 'announcements.saved' : 'announcements.posted')}
      onSubmit={(values) =>
        announcement ? editAnnouncement(announcement.id, values) : postAnnouncement(idPrefix, values)
      }
    >
      <SelectField
        name="audiences"
        label={t('announcements.sendTo')}
        hint={t('announcements.sendToHint')}
        options={audienceOptions}
        pagedQuery={batchesQuery}
        emptyMessage={t('courses.noBatches.teacher')}
        isDisabled={Boolean(announcement)}
        isMultiple
      />
      <ChoiceField name="kind" label={t('announcements.kind')} options={kindOptions} />
      <TextField name="title" label={t('announcements.titleLabel')} nextName="body" />
      {kind === 'general' ? null : (
        <DateTimeField name="eventAt" label={t('announcements.when')} minimumDate={getInstituteDate()} />
      )}
      <TextField name="body" label={t('announcements.details')} multiline />
    </FormScreen>
  );
}

export function AnnouncementFormScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams();
  const { role } = useUser();
  const announcementQuery = useAnnouncement(announcementId);
  const batchesQuery = useMyBatches();
  const query = combineQueries({ batches: batchesQuery, ...(announcementId && { announcement: announcementQuery }) });
  const title = t(announcementId ? 'announcements.edit' : 'announcements.create');

  if (!STAFF_ROLES.includes(role)) {
    return <Redirect href="/" />;
  }
  return (
    <FormLoader title={title} query={mapQuery(query, (data) => (data.announcement === null ? null : data))}>
      {({ announcement }) => <AnnouncementForm title={title} announcement={announcement} batchesQuery={batchesQuery} />}
    </FormLoader>
  );
}
