import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/theme/tokens';
import type { AboutSection } from './aboutSections';

export function AboutSectionCard({
  section,
}: {
  section: AboutSection;
}): ReactNode {
  return (
    <SectionCard title={section.title} icon={section.icon}>
      <View style={styles.entries}>
        {section.entries.map(({ title, text, icon, tone }) => (
          <View key={title} accessible style={styles.entry}>
            <IconCircle icon={icon} tone={tone} />
            <View style={styles.text}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText>{text}</AppText>
            </View>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  entries: { gap: SPACING.cardPadding },
  entry: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
