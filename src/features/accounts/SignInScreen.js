import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requestOtpSchema } from '../../../functions/domain/accounts.js';
import { useSchemaForm } from '../../components/form/index.js';
import { Button, Column, Divider, Icon, KeyboardAvoider, Notice, Row, Text } from '../../components/index.js';
import { contentColumn, spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { updatePreferences } from '../../services/preferences.js';
import { signOutUser, useSession } from '../../services/session.js';
import { PhoneField } from './PhoneField.js';
import { useSignInActions } from './queries.js';
import { SignInHero } from './SignInHero.js';

function GoogleOption() {
  const { t } = useTranslation();
  const googleAction = useAction(useSignInActions().signInWithGoogle, { hasInlineError: true });

  return (
    <>
      <Row gap="md">
        <Divider style={styles.flexible} />
        <Text variant="caption" color="textSecondary">
          {t('accounts.or')}
        </Text>
        <Divider style={styles.flexible} />
      </Row>
      <Button
        label={t('accounts.continueWithGoogle')}
        icon="google"
        variant="secondary"
        onPress={googleAction.run}
        isLoading={googleAction.isPending}
      />
      {googleAction.errorMessage ? <Notice tone="danger" message={googleAction.errorMessage} /> : null}
    </>
  );
}

function LanguageButton() {
  const { t, i18n } = useTranslation();
  const { top } = useSafeAreaInsets();
  const language = i18n.language === 'en' ? 'hi' : 'en';

  return (
    <Button
      label={t(`languages.${language}`)}
      icon="translate"
      variant="onPrimary"
      isCompact
      onPress={() => updatePreferences({ language })}
      style={[styles.languageButton, { top: top + spacing.md }]}
    />
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { backend, googleSignIn } = useServices();
  const { requestCode } = useSignInActions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const needsPhone = useSession((session) => session.status === 'needsPhone');
  const form = useSchemaForm(requestOtpSchema, { phone: '' });

  async function sendCode({ phone }) {
    // The next screen avoids only a keyboard that opens after it mounts.
    Keyboard.dismiss();
    const resendAfterSeconds = await requestCode(phone);
    router.push({ pathname: '/verify-code', params: { digits: phone.slice(1), resendAfterSeconds } });
  }

  const sendAction = useAction(sendCode, { hasInlineError: true });
  const submitForm = form.handleSubmit((values) => sendAction.run(values));

  return (
    <KeyboardAvoider style={[styles.flexible, { backgroundColor: colors.background }]}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <SignInHero isCompact={isKeyboardVisible} />
        {isKeyboardVisible ? null : <LanguageButton />}
        <Column gap="md" style={[styles.form, { paddingBottom: bottom + spacing.xl }]}>
          {needsPhone ? (
            <Notice
              icon="google"
              message={t('accounts.googleNeedsPhone')}
              action={{ label: t('common.cancel'), onPress: () => signOutUser(backend) }}
            />
          ) : null}
          <FormProvider {...form}>
            <PhoneField name="phone" autoComplete="tel" onSubmitEditing={() => submitForm()} />
          </FormProvider>
          {sendAction.errorMessage ? <Notice tone="danger" message={sendAction.errorMessage} /> : null}
          <Button label={t('accounts.getCode')} onPress={submitForm} isLoading={sendAction.isPending} />
          {googleSignIn.isAvailable && !needsPhone ? <GoogleOption /> : null}
          <Row gap="xs" justify="center" style={styles.privacyNote}>
            <Icon name="shield-check-outline" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('accounts.noAds')}
            </Text>
          </Row>
        </Column>
      </ScrollView>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  languageButton: { position: 'absolute', right: spacing.lg },
  form: { ...contentColumn, padding: spacing.xl },
  privacyNote: { marginTop: spacing.md },
});
