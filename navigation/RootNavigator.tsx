import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TouchBlocker } from '@/components/layout/TouchBlocker';
import { CheckInFormScreen } from '@/screens/checkIns/CheckInFormScreen';
import { GuideArticleScreen } from '@/screens/guides/GuideArticleScreen';
import { GuideCategoryScreen } from '@/screens/guides/GuideCategoryScreen';
import { HarvestFormScreen } from '@/screens/harvests/HarvestFormScreen';
import { CultivarDetailScreen } from '@/screens/library/CultivarDetailScreen';
import { PhotoCompareScreen } from '@/screens/photos/PhotoCompareScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { PlantDetailScreen } from '@/screens/plants/PlantDetailScreen';
import { PlantFormScreen } from '@/screens/plants/PlantFormScreen';
import { SeasonReportScreen } from '@/screens/report/SeasonReportScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SPACING } from '@/theme/tokens';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      layout={({ state, children }) => (
        <>
          {children}
          <TouchBlocker key={state.routes.at(-1)?.key} />
        </>
      )}
      screenListeners={{
        focus: () => Keyboard.dismiss(),
        gestureStart: () => Keyboard.dismiss(),
      }}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        // With Reduce Motion a detached screen gets `display: none`. FlashList
        // then measures each row as 0, mounts them all and loses its position.
        detachPreviousScreen: false,
        animation: isMotionReduced ? 'none' : undefined,
        // The default is false when `animation` is 'none'.
        gestureEnabled: Platform.OS === 'ios',
        // The default of 50 overlaps the heat slider's thumb at rating 0.
        gestureResponseDistance: SPACING.xl,
        // The default handling refocuses the input under the discard dialog.
        keyboardHandlingEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
      <Stack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
      <Stack.Screen name="SeasonReport" component={SeasonReportScreen} />
      <Stack.Screen name="CultivarDetail" component={CultivarDetailScreen} />
      <Stack.Screen name="GuideCategory" component={GuideCategoryScreen} />
      <Stack.Screen name="GuideArticle" component={GuideArticleScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="PlantForm" component={PlantFormScreen} />
      <Stack.Screen name="CheckInForm" component={CheckInFormScreen} />
      <Stack.Screen name="HarvestForm" component={HarvestFormScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // A horizontal swipe changes the photo.
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
