import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { SearchBar } from '@/components/forms/SearchBar';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PlantThumbnail } from '@/components/plants/PlantThumbnail';
import { QuickCheckInSheet } from '@/components/quickCheckIn/QuickCheckInSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TouchableListRow } from '@/components/ui/ListRow';
import { getCultivarName, type PlantSummary } from '@/domain/plant';
import { usePlants } from '@/hooks/usePlants';

export function PlantsScreen(): ReactNode {
  const navigation = useNavigation();
  const { data: plants = [] } = usePlants();
  const [query, setQuery] = useState('');
  const [checkInPlants, setCheckInPlants] = useState<PlantSummary[] | null>(
    null
  );
  return (
    <Screen>
      <PageHeader title="Plants" />
      <ScrollContent>
        <Button
          label="Check in all"
          variant="accent"
          onPress={() => setCheckInPlants(plants)}
        />
        <SearchBar
          label="Search plants"
          query={query}
          onQueryChange={setQuery}
        />
        <BackupReminder plants={plants} />
        {plants.length === 0 && (
          <RestoreBackupButton label="Restore a backup" variant="text" />
        )}
        {plants
          .filter(plant => plant.nickname.includes(query))
          .map(plant => (
            <Card key={plant.id}>
              <TouchableListRow
                title={plant.nickname}
                subtitle={getCultivarName(plant)}
                leading={<PlantThumbnail plant={plant} size={56} />}
                onPress={() =>
                  navigation.navigate('PlantDetail', { plantId: plant.id })
                }
              />
              <IconButton
                icon="water"
                label={`Check in ${plant.nickname}`}
                onPress={() => setCheckInPlants([plant])}
              />
            </Card>
          ))}
      </ScrollContent>
      {checkInPlants && (
        <QuickCheckInSheet
          plants={checkInPlants}
          onClose={() => setCheckInPlants(null)}
        />
      )}
    </Screen>
  );
}
