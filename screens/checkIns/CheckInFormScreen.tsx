import type { ReactNode } from 'react';
import { CheckInForm } from '@/components/checkIns/CheckInForm';
import { QueryView } from '@/components/feedback/QueryView';
import { useCheckIns } from '@/hooks/useCheckIns';
import { usePlant } from '@/hooks/usePlants';
import type { ScreenProps } from '@/navigation/routes';

export function CheckInFormScreen({
  route,
  navigation,
}: ScreenProps<'CheckInForm'>): ReactNode {
  const { plantId, checkInId, initialCare } = route.params;
  const plantQuery = usePlant(plantId);
  const checkInsQuery = useCheckIns(plantId);

  return (
    <QueryView query={plantQuery} onBack={navigation.goBack}>
      {plant => (
        <QueryView query={checkInsQuery} onBack={navigation.goBack}>
          {checkIns => (
            <CheckInForm
              plant={plant}
              checkIns={checkIns}
              checkInId={checkInId}
              initialCare={initialCare}
              onDone={() =>
                navigation.popTo('PlantDetail', { plantId, tab: 'checkIns' })
              }
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
