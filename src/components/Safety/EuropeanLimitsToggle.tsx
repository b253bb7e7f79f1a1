import type { ReactElement } from 'react';
import { formatExcessNames } from '../../helpers/limit.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectProfile } from '../../store/selectors/baseSelectors';
import { setEuropeanLimits } from '../../store/thunks/safetyThunks';
import { ToggleRow } from '../Controls/ToggleRow';
import { IconTile } from '../Display/IconTile';

export function EuropeanLimitsToggle(): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(
    state => selectProfile(state)?.europeanLimitsOn ?? false,
  );
  const changeSetting = (europeanLimitsOn: boolean): void => {
    const excesses = dispatch(setEuropeanLimits(europeanLimitsOn));
    if (excesses.length > 0) {
      showToast({
        kind: 'warning',
        message: `Now over a limit: ${formatExcessNames(excesses)}`,
      });
    }
  };
  return (
    <ToggleRow
      leading={<IconTile icon="earth" />}
      title="Use Europe’s lower limits"
      subtitle="Warns at EFSA’s figure where it is below the US one"
      isOn={isOn}
      onChange={changeSetting}
    />
  );
}
