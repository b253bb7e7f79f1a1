import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  useStorePrice,
  type StorePrice,
} from '../../hooks/purchase/useStorePrice';
import {
  useUnlockRequest,
  type UnlockRequest,
} from '../../hooks/purchase/useUnlockRequest';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';
import { Banner, type BannerProps } from '../Feedback/Banner';

const PENDING_NOTICE: BannerProps = {
  tone: 'info',
  icon: 'timer-sand',
  title: 'Waiting for approval',
  message: 'Vitasprig unlocks by itself once the payment is approved.',
};

const PRICE_UNAVAILABLE_NOTICE: BannerProps = {
  tone: 'warning',
  icon: 'cloud-off-outline',
  title: 'The price isn’t available',
  message:
    'Unlocking needs a connection, just once. The store shows the price before you pay.',
};

const REQUEST_NOTICES: Partial<Record<UnlockRequest['status'], BannerProps>> = {
  timedOut: {
    tone: 'warning',
    title: 'The store is taking a while',
    message:
      'Try again. You won’t be charged twice, and Vitasprig unlocks as soon as the store confirms.',
  },
  cancelled: {
    tone: 'neutral',
    title: 'Purchase canceled',
    message: 'You haven’t been charged.',
  },
  notPurchased: {
    tone: 'warning',
    title: 'No purchase to restore',
    message:
      'Check that you are signed in with the store account that bought it.',
  },
  revoked: {
    tone: 'warning',
    title: 'No purchase to restore',
    message: 'The store has refunded or withdrawn it.',
  },
};

function findNotice(
  request: UnlockRequest | null,
  isPending: boolean,
  price: StorePrice,
): BannerProps | undefined {
  if (request?.status === 'failed') {
    return {
      tone: 'danger',
      title: 'The store couldn’t complete this',
      message: request.failureMessage,
    };
  }
  if (isPending) {
    return PENDING_NOTICE;
  }
  if (request) {
    return REQUEST_NOTICES[request.status];
  }
  return price.status === 'unavailable' ? PRICE_UNAVAILABLE_NOTICE : undefined;
}

export function PurchaseControls(): ReactElement {
  const price = useStorePrice();
  const isPending = useAppSelector(state => state.session.isPurchasePending);
  const { request, startRequest } = useUnlockRequest();
  const notice = findNotice(request, isPending, price);
  const runningMethod = request?.status === 'running' ? request.method : null;
  return (
    <>
      {notice && <Banner {...notice} />}
      {price.status === 'loading' && (
        <Caption align="center">Checking the price…</Caption>
      )}
      <Button
        label={
          price.status === 'loaded' ? `Unlock for ${price.text}` : 'Unlock'
        }
        isBusy={runningMethod === 'purchaseUnlock'}
        isDisabled={runningMethod === 'restore'}
        onPress={() => startRequest('purchaseUnlock')}
      />
      <Button
        variant="text"
        label="Restore purchase"
        isBusy={runningMethod === 'restore'}
        isDisabled={runningMethod === 'purchaseUnlock'}
        onPress={() => startRequest('restore')}
      />
    </>
  );
}
