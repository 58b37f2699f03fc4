import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import type { PlantSummary } from '@/domain/plant';
import { useAction } from '@/hooks/useAction';
import { useCreateCsvExport, useShareExportedFile } from '@/hooks/useCsvExport';
import { usePlants } from '@/hooks/usePlants';
import type { CsvExport } from '@/services/csvExport.service';
import { ExportedFiles } from './ExportedFiles';
import { ExportScopeForm } from './ExportScopeForm';

interface ExportCsvSheetProps {
  /** The initial scope. Without it the scope is all records. */
  plantId?: string;
  onClose: () => void;
}

export function ExportCsvSheet({
  plantId,
  onClose,
}: ExportCsvSheetProps): ReactNode {
  const navigation = useNavigation();
  const plantsQuery = usePlants();
  const createExport = useCreateCsvExport();
  const shareFile = useShareExportedFile();
  const [csvExport, setCsvExport] = useState<CsvExport | null>(null);

  const [exportAndShare, isExporting] = useAction(
    async (scopePlantId: string | undefined) => {
      const createdExport = await createExport(scopePlantId);
      setCsvExport(createdExport);
      if (createdExport.isSharingAvailable)
        await shareFile(createdExport.archive);
    }
  );

  function openPlantForm(): void {
    onClose();
    navigation.navigate('PlantForm', {});
  }

  function renderContent(plants: PlantSummary[]): ReactNode {
    if (csvExport) return <ExportedFiles csvExport={csvExport} />;
    if (plants.length === 0) {
      return (
        <SheetBody>
          <EmptyState
            icon="document-text"
            tone="green"
            title="Nothing to export yet"
            message="Once you add a plant, its records can go to any spreadsheet."
          >
            <Button label="Add plant" icon="add" onPress={openPlantForm} />
          </EmptyState>
        </SheetBody>
      );
    }
    return (
      <ExportScopeForm
        plants={plants}
        initialPlantId={plantId}
        isExporting={isExporting}
        onExport={exportAndShare}
      />
    );
  }

  return (
    <BottomSheet
      title={csvExport ? 'Your files are ready' : 'Export CSV'}
      subtitle={csvExport?.archive.name ?? 'A copy for any spreadsheet'}
      onClose={onClose}
    >
      <QueryView query={plantsQuery}>{renderContent}</QueryView>
    </BottomSheet>
  );
}
