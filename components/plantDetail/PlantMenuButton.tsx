import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ExportCsvSheet } from '@/components/csv/ExportCsvSheet';
import { MenuSheet, type MenuItem } from '@/components/layout/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useShowToast } from '@/contexts/ToastContext';
import { findCultivar } from '@/domain/cultivarCatalog';
import { formatRecordCounts, type RecordCounts } from '@/domain/journal';
import type { Plant } from '@/domain/plant';
import { useAction } from '@/hooks/useAction';
import { useArchiveWithUndo } from '@/hooks/useArchiveWithUndo';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useDeletePlant } from '@/hooks/usePlants';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { joinWithAnd } from '@/utils/text';

const CHILD_RECORD_KINDS = ['checkIns', 'photos', 'harvests'] as const;

function formatDeleteMessage(
  nickname: string,
  counts: RecordCounts | undefined
): string {
  const recordPhrases = counts
    ? formatRecordCounts(
        counts,
        CHILD_RECORD_KINDS.filter(kind => counts[kind] > 0)
      )
    : ['all its records'];
  return `${joinWithAnd([nickname, ...recordPhrases])} will be deleted for good.`;
}

export function PlantMenuButton({ plant }: { plant: Plant }): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const confirmDelete = useConfirmDelete('plant');
  const deletePlant = useDeletePlant();
  const { data: counts } = useRecordCounts(plant.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | null>(null);
  const cultivar = findCultivar(plant.cultivarId);

  const [setArchived] = useAction(useArchiveWithUndo());
  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDelete(
      formatDeleteMessage(plant.nickname, counts)
    );
    if (!isConfirmed) return;
    await deletePlant(plant.id);
    showToast({ status: 'success', title: 'Plant deleted' });
    // The stack can hold another screen of the same plant.
    navigation.dispatch(StackActions.popToTop());
  });

  const cultivarItems: MenuItem[] = cultivar
    ? [
        {
          title: `About ${cultivar.name}`,
          icon: 'flame',
          tone: 'orange',
          onPress: () =>
            navigation.navigate('CultivarDetail', { cultivarId: cultivar.id }),
        },
      ]
    : [];
  const items: MenuItem[] = [
    {
      title: 'Edit',
      icon: 'create',
      onPress: () => navigation.navigate('PlantForm', { plantId: plant.id }),
    },
    ...cultivarItems,
    {
      title: 'Export CSV',
      icon: 'share',
      tone: 'green',
      onPress: () => setOpenSheet('export'),
    },
    {
      title: plant.archived ? 'Unarchive' : 'Archive',
      icon: 'archive',
      tone: 'gray',
      onPress: () => setArchived([plant.id], !plant.archived),
    },
    { title: 'Delete', icon: 'trash', tone: 'red', onPress: confirmAndDelete },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Plant menu"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={plant.nickname}
          items={items}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'export' && (
        <ExportCsvSheet plantId={plant.id} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
