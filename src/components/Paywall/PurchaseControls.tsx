import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useStorePrice } from '../../hooks/purchase/useStorePrice';
import { useUnlockRequest } from '../../hooks/purchase/useUnlockRequest';
import {
  selectIsPurchasePending,
  selectIsUnlockRevoked,
} from '../../store/selectors/purchaseSelectors';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';
import { Banner } from '../Feedback/Banner';
import { findPurchaseNotice } from './purchaseNotices';

export function PurchaseControls(): ReactElement {
  const price = useStorePrice();
  const isPending = useAppSelector(selectIsPurchasePending);
  const isRevoked = useAppSelector(selectIsUnlockRevoked);
  const { request, startRequest } = useUnlockRequest();
  const notice = findPurchaseNotice({ request, isPending, isRevoked, price });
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
