import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Care } from '@/domain/checkIn';
import type { GuideCategory } from '@/domain/guide';

export type TabParamList = {
  Plants: undefined;
  Library: undefined;
  Guides: undefined;
  Settings: undefined;
};

export type PlantTabName = 'checkIns' | 'photos' | 'harvests';

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlantDetail: { plantId: string; tab?: PlantTabName };
  /** Edits the plant with `plantId`, or without it adds a plant. */
  PlantForm: { plantId?: string; cultivarId?: string };
  CheckInForm: { plantId: string; checkInId?: string; initialCare?: Care };
  HarvestForm: { plantId: string; harvestId?: string };
  PhotoViewer: { plantId: string; photoId: string };
  PhotoCompare: { plantId: string };
  SeasonReport: undefined;
  CultivarDetail: { cultivarId: string };
  GuideCategory: { category: GuideCategory };
  GuideArticle: { articleId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}
