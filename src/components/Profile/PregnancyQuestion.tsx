import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectNeedsPregnancyConfirmation } from '../../store/selectors/profileSelectors';
import { profileChanged } from '../../store/slices/profileSlice';
import { Button } from '../Controls/Button';
import { AppText, Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Column, Row } from '../Layout/Flex';

/** Asks once, after 42 weeks, whether a pregnancy still holds. */
export function PregnancyQuestion(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  if (!useAppSelector(selectNeedsPregnancyConfirmation)) {
    return null;
  }
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="bodyStrong">
          Is your profile still right?
        </AppText>
        <Caption>
          It has been set to pregnant for more than 42 weeks. Your targets and
          cautions follow it.
        </Caption>
      </Column>
      <Row wraps>
        <Button
          size="small"
          variant="tonal"
          label="Update profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          size="small"
          variant="text"
          label="Still pregnant"
          onPress={() =>
            dispatch(profileChanged({ isLongPregnancyConfirmed: true }))
          }
        />
      </Row>
    </Card>
  );
}
