import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { FilterPills, Icon, Text, Touchable } from '../../src/components/index.js';
import { darkColors } from '../../src/constants/colors.js';
import { spacing } from '../../src/constants/theme.js';
import { useServices } from '../../src/contexts/ServicesContext.js';
import { ThemeProvider } from '../../src/contexts/ThemeContext.js';
import { useSession } from '../../src/services/session.js';
import { fetchLatestOtp } from '../fakes/app/testLogins.js';
import { LoginPicker } from './LoginPicker.js';
import { OutcomePicker } from './OutcomePicker.js';

const OTP_POLL_INTERVAL_MS = 1500;
const SECTIONS = [
  { value: 'logins', label: 'Test logins' },
  { value: 'outcomes', label: 'Stand-ins' },
];

function useLatestOtp() {
  const services = useServices();
  const [code, setCode] = useState(null);

  useEffect(() => {
    const updateCode = () =>
      fetchLatestOtp(services).then(
        (sms) => setCode(sms?.code),
        () => setCode(null),
      );
    const timer = setInterval(updateCode, OTP_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return code;
}

function DevPanel() {
  const user = useSession((session) => session.user);
  const code = useLatestOtp();
  const [isOpen, setIsOpen] = useState(false);
  const [section, setSection] = useState('logins');

  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <Touchable label="Dev panel" onPress={() => setIsOpen(!isOpen)} style={styles.bar}>
        <Text variant="captionStrong" color="primary">
          Dev
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.flexible}>
          {user ? `${user.name} (${user.role})` : 'Tap for test logins'}
        </Text>
        {code ? <Text variant="captionStrong">{`Last OTP ${code}`}</Text> : null}
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={18} />
      </Touchable>
      {isOpen ? (
        <ScrollView style={styles.sections} contentContainerStyle={styles.sectionContent}>
          <FilterPills options={SECTIONS} value={section} onChange={setSection} />
          {section === 'logins' ? <LoginPicker onSignedIn={() => setIsOpen(false)} /> : <OutcomePicker />}
        </ScrollView>
      ) : null}
    </SafeAreaView>
  );
}

/** Lays the dev panel out below the app, so that it never covers content. */
export function DevFrame({ children }) {
  return (
    <SafeAreaProvider>
      <View style={styles.app}>{children}</View>
      <ThemeProvider scheme="dark">
        <DevPanel />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  flexible: { flex: 1 },
  panel: { backgroundColor: darkColors.background },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: 32, paddingHorizontal: spacing.lg },
  sections: { height: 320 },
  sectionContent: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
