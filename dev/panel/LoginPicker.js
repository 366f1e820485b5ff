import { useEffect, useState } from 'react';
import { ROLES } from '../../functions/domain/accounts.js';
import { Column, FilterPills, Notice, Text } from '../../src/components/index.js';
import { useServices } from '../../src/contexts/ServicesContext.js';
import { useSession } from '../../src/services/session.js';
import { signInAsTestUser } from '../fakes/app/testLogins.js';
import { requestJson } from '../requestJson.js';

export function LoginPicker({ onSignedIn }) {
  const services = useServices();
  const currentUserId = useSession((session) => session.user?.id);
  const [logins, setLogins] = useState([]);
  const [error, setError] = useState(null);

  useEffect(() => {
    requestJson(`${services.standInUrl}/logins`).then(setLogins, setError);
  }, [services]);

  function renderRole(role) {
    const options = logins.filter((login) => login.role === role).map(({ id, name }) => ({ value: id, label: name }));
    return options.length === 0 ? null : (
      <Column key={role}>
        <Text variant="caption" color="textSecondary">
          {role}
        </Text>
        <FilterPills
          options={options}
          value={currentUserId}
          onChange={(userId) => signInAsTestUser(services, userId).then(onSignedIn, setError)}
        />
      </Column>
    );
  }

  return error ? <Notice tone="danger" message={error.message} /> : ROLES.map(renderRole);
}
