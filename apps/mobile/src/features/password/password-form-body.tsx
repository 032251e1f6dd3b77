import { MIN_PASSWORD_LENGTH } from '@field-visit/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeRequestError } from '@/components/describe-failure';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { PasswordField } from '@/ui/password-field';
import { ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import type { PasswordForm } from './use-password-form';

/** The fields and the action bar. `children` introduce the form. */
export function PasswordFormBody({ form, children }: PropsWithChildren<{ form: PasswordForm }>) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {children}
        {form.purpose === 'change' && (
          <PasswordField
            {...form.getFieldProps('currentPassword')}
            autoComplete="current-password"
          />
        )}
        <PasswordField {...form.getFieldProps('newPassword')} autoComplete="new-password" />
        <PasswordField
          {...form.getFieldProps('repeatedPassword')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <Text variant="bodySmall" color="textSecondary">
          {t('password.hint', { limit: MIN_PASSWORD_LENGTH })}
        </Text>
      </ScreenScrollView>
      <ActionBar>
        {form.requestError && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={t('password.failedTitle')}
            message={describeRequestError(t, form.requestError)}
          />
        )}
        <Button
          label={t(form.isSaving ? 'password.saving' : 'password.save')}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.sm } });
