import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Button } from '../Controls/Button';

export function PlannerLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tonal"
      icon="clock-check-outline"
      label="Find better times"
      onPress={() => navigation.navigate('TimingPlanner')}
    />
  );
}
