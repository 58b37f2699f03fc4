import { useState, type ReactNode } from 'react';
import { SheetBody } from '@/components/layout/SheetBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { getCultivarName, type PlantSummary } from '@/domain/plant';
import { joinWithDots } from '@/utils/text';
import { ExportCounts } from './ExportCounts';
import { PlantPickerSheet } from './PlantPickerSheet';

interface ExportScopeFormProps {
  plants: PlantSummary[];
  initialPlantId: string | undefined;
  isExporting: boolean;
  /** `plantId` is undefined for all records. */
  onExport: (plantId: string | undefined) => void;
}

export function ExportScopeForm({
  plants,
  initialPlantId,
  isExporting,
  onExport,
}: ExportScopeFormProps): ReactNode {
  const [plantId, setPlantId] = useState(initialPlantId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const plant = plants.find(({ id }) => id === plantId);
  const isOnePlant = plantId !== undefined;

  return (
    <SheetBody
      footer={
        <Button
          label="Export"
          icon="share-outline"
          isBusy={isExporting}
          onPress={() => onExport(plantId)}
        />
      }
    >
      <TouchableListRow
        role="radio"
        title="All records"
        subtitle="Every plant, archived ones too"
        icon="albums"
        isChecked={!isOnePlant}
        isDisabled={isExporting}
        trailing={<SelectionMark isSelected={!isOnePlant} />}
        onPress={() => setPlantId(undefined)}
      />
      <TouchableListRow
        role="radio"
        title="One plant"
        subtitle={
          plant
            ? joinWithDots([plant.nickname, getCultivarName(plant)])
            : 'Choose a plant'
        }
        icon="leaf"
        tone="green"
        isChecked={isOnePlant}
        isDisabled={isExporting}
        trailing={<SelectionMark isSelected={isOnePlant} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <ExportCounts plantId={plantId} />
      <AppText variant="caption">
        Four CSV files in one ZIP, with weights in grams. Photos are listed but
        not included: a backup keeps those.
      </AppText>
      {isPickerOpen && (
        <PlantPickerSheet
          plants={plants}
          selectedPlantId={plantId}
          onSelect={setPlantId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SheetBody>
  );
}
