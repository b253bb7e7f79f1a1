import type { StorePrice } from '../../hooks/purchase/useStorePrice';
import type { UnlockRequest } from '../../hooks/purchase/useUnlockRequest';
import type { BannerProps } from '../Feedback/Banner';

interface PaywallState {
  request: UnlockRequest | null;
  isPending: boolean;
  isRevoked: boolean;
  price: StorePrice;
}

const NOTICES = {
  failed: { tone: 'danger', title: 'The store couldn’t complete this' },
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
  restoreRevoked: {
    tone: 'warning',
    title: 'No purchase to restore',
    message: 'The store has refunded or withdrawn it.',
  },
  pending: {
    tone: 'info',
    icon: 'timer-sand',
    title: 'Waiting for approval',
    message:
      'Vitasprig unlocks by itself once the payment is approved. If it’s declined, you can try again.',
  },
  revoked: {
    tone: 'warning',
    icon: 'lock-outline',
    title: 'Your purchase was reversed',
    message:
      'The store refunded or withdrew it, so Vitasprig is locked. Nothing has been deleted.',
  },
  priceUnavailable: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'The price isn’t available',
    message:
      'Unlocking needs a connection, just once. The store shows the price before you pay.',
  },
} satisfies Record<string, BannerProps>;

function findRequestNotice({
  method,
  status,
  failureMessage,
}: UnlockRequest): BannerProps | null {
  switch (status) {
    case 'failed':
      return { ...NOTICES.failed, message: failureMessage };
    case 'cancelled':
      return method === 'purchaseUnlock' ? NOTICES.cancelled : null;
    case 'revoked':
      return NOTICES.restoreRevoked;
    case 'timedOut':
    case 'notPurchased':
      return NOTICES[status];
    default:
      return null;
  }
}

/** The result of the latest request takes precedence over the unlock state. */
export function findPurchaseNotice({
  request,
  isPending,
  isRevoked,
  price,
}: PaywallState): BannerProps | null {
  const requestNotice = request && findRequestNotice(request);
  if (requestNotice) {
    return requestNotice;
  }
  if (isPending) {
    return NOTICES.pending;
  }
  if (isRevoked) {
    return NOTICES.revoked;
  }
  return price.status === 'unavailable' ? NOTICES.priceUnavailable : null;
}
