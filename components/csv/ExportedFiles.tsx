import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useShowToast } from '@/contexts/ToastContext';
import type { RecordCounts } from '@/domain/journal';
import { useAction } from '@/hooks/useAction';
import {
  useSaveExportedFile,
  useShareExportedFile,
} from '@/hooks/useCsvExport';
import type { CsvExport } from '@/services/csvExport.service';
import type { ToneName } from '@/theme/colors';
import { formatCount } from '@/utils/numberFormat';

const FILE_ICONS: Record<
  keyof RecordCounts,
  { icon: IconName; tone: ToneName }
> = {
  plants: { icon: 'leaf', tone: 'green' },
  checkIns: { icon: 'water', tone: 'navy' },
  harvests: { icon: 'basket', tone: 'amber' },
  photos: { icon: 'images', tone: 'orange' },
};

export function ExportedFiles({
  csvExport: { archive, csvFiles, isSharingAvailable },
}: {
  csvExport: CsvExport;
}): ReactNode {
  const showToast = useShowToast();
  const saveFile = useSaveExportedFile();
  const [shareFile] = useAction(useShareExportedFile());
  const [saveArchive, isSaving] = useAction(async () => {
    if (await saveFile(archive))
      showToast({ status: 'success', title: 'ZIP saved' });
  });

  return (
    <SheetBody
      footer={
        <>
          {isSharingAvailable && (
            <Button
              label="Share ZIP"
              icon="share-outline"
              onPress={() => shareFile(archive)}
            />
          )}
          <Button
            label="Save to a folder"
            icon="folder-open"
            variant={isSharingAvailable ? 'secondary' : 'primary'}
            isBusy={isSaving}
            onPress={saveArchive}
          />
        </>
      }
    >
      {!isSharingAvailable && (
        <Notice message="Sharing isn’t available on this phone. Your files are kept, and you can save them to a folder." />
      )}
      {csvFiles.map(file => (
        <ListRow
          key={file.name}
          {...FILE_ICONS[file.recordKind]}
          title={file.name}
          subtitle={formatCount(file.rowCount, 'row')}
          trailing={
            isSharingAvailable && (
              <IconButton
                icon="share-outline"
                label={`Share ${file.name}`}
                variant="secondary"
                onPress={() => shareFile(file)}
              />
            )
          }
        />
      ))}
    </SheetBody>
  );
}
