import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { BackButton } from '@/adapters/device';
import { TouchBlocker } from './TouchBlocker';

interface OverlayRegistry {
  backButton: BackButton;
  setContent(id: string, content: ReactNode): void;
  removeContent(id: string): void;
}

const OverlayContext = createContext<OverlayRegistry | null>(null);

interface OverlayHostProps {
  backButton: BackButton;
  children: ReactNode;
}

/**
 * Renders each mounted `Overlay` above `children`, and exposes only the top
 * one to screen readers. React Native's `Modal` is not used: on iOS it covers
 * toasts, and no dialog or share sheet can open while it is being dismissed.
 */
export function OverlayHost({
  backButton,
  children,
}: OverlayHostProps): ReactNode {
  const [contentById, setContentById] = useState<
    ReadonlyMap<string, ReactNode>
  >(new Map());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      backButton,
      setContent: (id, content) =>
        setContentById(current => new Map(current).set(id, content)),
      removeContent: id =>
        setContentById(
          current => new Map([...current].filter(([otherId]) => otherId !== id))
        ),
    }),
    [backButton]
  );

  return (
    <OverlayContext value={registry}>
      <View
        aria-hidden={contentById.size > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {[...contentById].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < contentById.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      <TouchBlocker key={contentById.size} />
    </OverlayContext>
  );
}

interface OverlayProps {
  /** Called for Android's back button. Without it the button does nothing. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/**
 * A portal to `OverlayHost`. `children` get the host's contexts, and get their
 * props one render late, so the state of a text input must be inside them.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  const registry = use(OverlayContext);
  if (!registry) throw new Error('Overlay requires an OverlayHost ancestor');
  const id = useId();
  const handleBackPress = useEffectEvent(() => onRequestClose?.());

  useLayoutEffect(
    () => registry.setContent(id, children),
    [registry, id, children]
  );
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => registry.removeContent(id);
  }, [registry, id]);
  useEffect(
    () => registry.backButton.addListener(() => handleBackPress()),
    [registry]
  );

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
