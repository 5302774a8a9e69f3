import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useHistory } from '../../store/context';

/** Says so when the history shown may not be all that was saved. */
export function HealthNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { health, products } = useHistory();
  const [closed, setClosed] = useState(false);
  if (closed || (health.state !== 'restored' && health.state !== 'damaged')) {
    return null;
  }
  const isDamaged = health.state === 'damaged';
  const lost =
    isDamaged && health.lost
      ? ` ${t('products.health.lost', health.lost)}`
      : '';
  const close = { title: t('common.close'), onPress: () => setClosed(true) };
  return (
    <Callout
      kind={isDamaged ? 'failure' : 'warning'}
      action={products.ordered.length > 0 ? close : undefined}
    >
      {t(`products.health.${health.state}`) + lost}
    </Callout>
  );
}
