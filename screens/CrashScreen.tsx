import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { WideButton } from '../components/buttons/WideButton';
import { Message } from '../components/Message';
import { Page } from '../components/Page';
import { useStack } from '../hooks/useStack';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Page>
      <Message
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        detail={t('common.crash.body')}
      >
        <WideButton title={t('common.retry')} onPress={resetErrorBoundary} />
        {stack.canGoBack() && (
          <WideButton
            kind="plain"
            title={t('common.crash.home')}
            onPress={stack.popToTop}
          />
        )}
      </Message>
    </Page>
  );
}
