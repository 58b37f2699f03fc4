import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/layout/Dialog';
import { Button } from '@/components/ui/Button';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme/tokens';

export function PhotoPermissionDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const adapters = useAdapters();
  const [openSettings] = useAction(() => adapters.openSystemSettings());

  return (
    <Dialog
      icon="lock-closed"
      tone="amber"
      title="Photo access is off"
      message="To add photos, allow Ristra to use your photo library in Settings. It copies only the ones you choose, and they stay on this phone."
      onRequestClose={onClose}
    >
      <View style={styles.buttons}>
        <Button label="Open Settings" onPress={openSettings} />
        <Button label="Not now" variant="text" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.xs } });
