import { useState, type ReactNode } from 'react';
import { ExportCsvSheet } from '@/components/csv/ExportCsvSheet';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';

export function RecordsCard(): ReactNode {
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <SectionCard title="Your records" icon="document-text-outline">
      <TouchableListRow
        title="Export CSV"
        subtitle="All records or one plant"
        icon="share"
        tone="green"
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && (
        <ExportCsvSheet onClose={() => setIsExportOpen(false)} />
      )}
    </SectionCard>
  );
}
