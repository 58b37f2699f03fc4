import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { buildQueryRows, type TabRow } from '@/components/plantDetail/tabRow';
import { Button } from '@/components/ui/Button';
import type { Plant } from '@/domain/plant';
import { useAction } from '@/hooks/useAction';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { usePhotoPermission } from '@/hooks/usePhotoPermission';
import { usePhotos } from '@/hooks/usePhotos';
import { ImportProgressDialog } from './ImportProgressDialog';
import { PhotoPermissionDialog } from './PhotoPermissionDialog';
import { TimelineToolbar } from './TimelineToolbar';
import { useTimelineRows } from './useTimelineRows';

interface PhotoTab {
  rows: TabRow[];
  addPhotos: () => void;
  /** The import's dialogs. They stay mounted while `rows` scroll and recycle. */
  overlay: ReactNode;
}

export function usePhotoTab(plant: Plant): PhotoTab {
  const photosQuery = usePhotos(plant.id);
  const timelineRows = useTimelineRows(plant, photosQuery.data);
  const { isDenied, requestPermission, clearDenial } = usePhotoPermission();
  const { activeImport, runImport } = usePhotoImport(plant.id);
  const [addPhotos, isAdding] = useAction(async () => {
    if (await requestPermission()) await runImport();
  });

  const emptyRow: TabRow = {
    key: 'noPhotos',
    type: 'noPhotos',
    element: (
      <EmptyState
        icon="images"
        tone="green"
        title="No photos yet"
        message="Add one each week and watch it grow. Ristra keeps private copies on this phone."
      >
        <Button
          label="Add photo"
          variant="secondary"
          isBusy={isAdding}
          onPress={addPhotos}
        />
      </EmptyState>
    ),
  };

  const rows = buildQueryRows(photosQuery, photos => {
    if (photos.length === 0) return [emptyRow];
    return [
      {
        key: 'photoToolbar',
        type: 'photoToolbar',
        element: (
          <TimelineToolbar
            plantId={plant.id}
            photoCount={photos.length}
            isAdding={isAdding}
            onAddPhotos={addPhotos}
          />
        ),
      },
      ...timelineRows,
    ];
  });

  return {
    rows,
    addPhotos,
    overlay: (
      <>
        {isDenied && <PhotoPermissionDialog onClose={clearDenial} />}
        {activeImport && <ImportProgressDialog {...activeImport} />}
      </>
    ),
  };
}
