import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GUIDE_CATEGORIES } from '@/domain/guide';
import { CATEGORY_DETAILS } from './categoryDetails';
import { PictureGrid } from './PictureGrid';

export function CategoryGrid(): ReactNode {
  const navigation = useNavigation();
  return (
    <PictureGrid
      items={GUIDE_CATEGORIES.map(category => ({
        id: category,
        category,
        ...CATEGORY_DETAILS[category],
      }))}
      onItemPress={({ category }) =>
        navigation.navigate('GuideCategory', { category })
      }
    />
  );
}
