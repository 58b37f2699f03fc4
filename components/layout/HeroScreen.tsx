import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme/tokens';
import { HeroToolbar, useScrollOffset } from './HeroToolbar';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

interface HeroScreenProps {
  title: string;
  onBack: () => void;
  footer?: ReactNode;
  /** A `HeroHeader` with the screen's content. */
  children: ReactNode;
}

export function HeroScreen({
  title,
  onBack,
  footer,
  children,
}: HeroScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { scrollOffset, handleScroll } = useScrollOffset();

  return (
    <Screen isEdgeToEdge>
      <HeroToolbar title={title} scrollOffset={scrollOffset} onBack={onBack} />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{
          paddingBottom: SPACING.gutter + (footer ? 0 : insets.bottom),
        }}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}
