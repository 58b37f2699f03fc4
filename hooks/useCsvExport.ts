import { useServices } from '@/contexts/ServicesContext';
import type { CsvExportService } from '@/services/csvExport.service';

export function useCreateCsvExport(): CsvExportService['createExport'] {
  const { csvExport } = useServices();
  return plantId => csvExport.createExport(plantId);
}

export function useShareExportedFile(): CsvExportService['shareFile'] {
  const { csvExport } = useServices();
  return file => csvExport.shareFile(file);
}

export function useSaveExportedFile(): CsvExportService['saveFile'] {
  const { csvExport } = useServices();
  return file => csvExport.saveFile(file);
}
