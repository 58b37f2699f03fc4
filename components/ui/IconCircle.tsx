import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'navy',
  size = 34,
}: IconCircleProps): ReactNode {
  const { text, tint } = useTheme().colors.tone[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
