import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useHistory } from '../../store/context';

/** Says so when the history shown may not be all that was saved. */
export function HealthNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { health } = useHistory();
  if (health.state === 'restored') {
    return <Callout kind="warning">{t('products.health.restored')}</Callout>;
  }
  if (health.state === 'damaged') {
    const lost = health.lost
      ? ` ${t('products.health.lost', health.lost)}`
      : '';
    return (
      <Callout kind="failure">{t('products.health.damaged') + lost}</Callout>
    );
  }
  return null;
}
