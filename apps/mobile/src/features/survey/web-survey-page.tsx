import { readWebSurveyMessage, type Answers, type WebMessage } from '@field-visit/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GlobeX from 'lucide-react-native/icons/globe-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardGuard } from '@/components/discard-guard';
import { RetryBar, SaveError } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import { submitResponse, type SurveyTarget } from '@/data/actions/responses';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { useCameraPermission } from '@/data/use-camera-permission';
import { useIsOnline } from '@/data/use-sync-status';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, spacing } from '@/ui/tokens';
import { useWebPageState } from './use-web-page-state';
import { WebSurveyNotice, type Notice } from './web-survey-notice';

function LoadingCover() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      gap="md"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <ActivityIndicator size="large" color={colors.textSecondary} />
      <Text color="textSecondary">{t('webSurvey.loading')}</Text>
    </Column>
  );
}

/** Shows the template's page until it posts its completion message, then submits and closes. */
export function WebSurveyPage({ detail, template, webUrl }: SurveyTarget & { webUrl: string }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { services, api, localStore } = useUserRuntime();
  const isOnline = useIsOnline();
  // Android offers the camera to a page only if the app already has the permission.
  const cameraPermission = useCameraPermission();
  const canLoad = cameraPermission !== 'requesting';
  const { pageState, setPageState, finishLoading } = useWebPageState(canLoad && isOnline);
  const [notice, setNotice] = useState<Notice | null>(null);
  const [receivedAnswers, setReceivedAnswers] = useState<Answers | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const appBar = { title: template.title, subtitle: detail.store.name };

  const submit = useAction(async (answers: Answers) => {
    setReceivedAnswers(answers);
    await submitResponse(localStore, { detail, template }, answers);
    playHaptic('success');
    setIsSubmitted(true);
  });

  const retry = useAction(async () => {
    if (!isOnline) await api.checkConnection();
    setNotice(null);
    setPageState('loading');
  });

  function handleMessage(message: WebMessage): void {
    const result = readWebSurveyMessage(webUrl, message);
    if (result.type === 'refused') setNotice(result.problem);
    if (result.type === 'completed' && !isSubmitted) submit.run(result.answers);
  }

  // A loaded page stays when the connection drops, because its answers are saved on the phone.
  const isUnavailable = isOnline
    ? ['failed', 'crashed'].includes(pageState)
    : pageState !== 'loaded';
  // A page may fail after it has completed, for example while it opens a closing page.
  if (isUnavailable && !receivedAnswers) {
    const onlineReason = pageState === 'crashed' ? 'crashed' : 'failed';
    const reason = isOnline ? onlineReason : 'offline';
    return (
      <MessageScreen
        appBar={appBar}
        icon={isOnline ? GlobeX : CloudOff}
        title={t(`webSurvey.${reason}.title`)}
        message={t(`webSurvey.${reason}.message`)}
        footer={<RetryBar onRetry={() => retry.run()} isLoading={retry.isRunning} />}
      />
    );
  }

  const shownNotice = notice ?? (cameraPermission === 'denied' ? 'camera_denied' : null);
  return (
    <Screen>
      <AppBar {...appBar} />
      {shownNotice && (
        <View style={styles.notice}>
          <WebSurveyNotice notice={shownNotice} onDismiss={() => setNotice(null)} />
        </View>
      )}
      {/* The iOS web view avoids the keyboard by itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={[styles.page, { marginBottom: bottom }]}
      >
        {canLoad && (
          <services.WebView
            url={webUrl}
            label={template.title}
            onMessage={handleMessage}
            onLoad={() => finishLoading('loaded')}
            onError={() => setPageState('failed')}
            onCrash={() => setPageState('crashed')}
            onNavigationBlocked={() => {
              // While loading, this is a redirect that leaves nothing to show.
              finishLoading('failed');
              setNotice('link_blocked');
            }}
          />
        )}
        {pageState === 'loading' && <LoadingCover />}
      </KeyboardAvoidingView>
      {submit.error && receivedAnswers && (
        <ActionBar>
          <SaveError error={submit.error} />
          <Button label={t('common.tryAgain')} onPress={() => submit.run(receivedAnswers)} />
        </ActionBar>
      )}
      <DiscardGuard
        hasChanges={pageState === 'loaded' || receivedAnswers !== null}
        isFinished={isSubmitted}
        texts={{
          title: t('webSurvey.leaveTitle'),
          message: t('webSurvey.leaveMessage'),
          stayLabel: t('webSurvey.stay'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  page: { flex: 1 },
});
