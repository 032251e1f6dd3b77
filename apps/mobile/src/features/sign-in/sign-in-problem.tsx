import { ApiError } from '@field-visit/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '@/api/errors';
import { describeFailure } from '@/components/describe-failure';
import { SaveError } from '@/components/error-states';
import { Banner } from '@/ui/banner';

interface SignInProblemProps {
  error: Error | null;
  offlineTitle: string;
}

/** Failures that are not about the credentials, so that the password is not blamed. */
export function SignInProblem({ error, offlineTitle }: SignInProblemProps) {
  const { t } = useTranslation();
  if (error instanceof ApiError) return null;
  if (!(error instanceof ConnectionError)) return <SaveError error={error} />;
  const message = error.code === 'unreachable' ? undefined : describeFailure(t, error);
  return <Banner icon={CloudOff} title={offlineTitle} message={message} />;
}
