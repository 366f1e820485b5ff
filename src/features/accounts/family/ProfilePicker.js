import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar, Icon, ListRow, Pill, RowGroup } from '../../../components/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { PinSheet } from './PinSheet.js';

/** Lists `profiles` and calls `onOpen({ userId, pin, code })` for the tapped one. `children` are further rows. */
export function ProfilePicker({ profiles, currentUserId, onOpen, onRequestCode, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedProfile, setSelectedProfile] = useState(null);
  const openAction = useAction(onOpen);

  function selectProfile(profile) {
    if (openAction.isPending) {
      return;
    }
    setSelectedProfile(profile);
    if (profile.role !== 'parent') {
      openAction.run({ userId: profile.id });
    }
  }

  function renderStatus({ id, role }) {
    if (id === currentUserId) {
      return <Pill label={t('family.current')} tone="success" icon="check" />;
    }
    if (openAction.isPending && id === selectedProfile?.id) {
      return <ActivityIndicator color={colors.text} accessibilityLabel={t('common.loading')} />;
    }
    return <Icon name={role === 'parent' ? 'lock-outline' : 'chevron-right'} color="textSecondary" />;
  }

  return (
    <>
      <RowGroup>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            leading={<Avatar name={profile.name} size={44} />}
            title={profile.name}
            subtitle={t(`roles.${profile.role}`)}
            trailing={renderStatus(profile)}
            onPress={profile.id === currentUserId ? undefined : () => selectProfile(profile)}
          />
        ))}
        {children}
      </RowGroup>
      {selectedProfile?.role === 'parent' ? (
        <PinSheet
          profile={selectedProfile}
          onRequestCode={onRequestCode}
          onSubmit={({ pin, code }) => onOpen({ userId: selectedProfile.id, pin, code })}
          onClose={() => setSelectedProfile(null)}
        />
      ) : null}
    </>
  );
}
