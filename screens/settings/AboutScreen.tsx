import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AboutSectionCard } from '@/components/settings/AboutSectionCard';
import { ABOUT_SECTIONS } from '@/components/settings/aboutSections';
import { AppIdentity } from '@/components/settings/AppIdentity';
import type { ScreenProps } from '@/navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <Screen>
      <PageHeader title="About" onBack={navigation.goBack} />
      <ScrollContent>
        <AppIdentity />
        {ABOUT_SECTIONS.map(section => (
          <AboutSectionCard key={section.title} section={section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
