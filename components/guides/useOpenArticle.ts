import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/navigation/routes';

/** Returns a function that pushes an article, so that Back returns to the previous one. */
export function useOpenArticle(): (articleId: string) => void {
  const navigation = useNavigation<ScreenProps<'GuideArticle'>['navigation']>();
  return articleId => {
    // The first press of a double tap removes the focus, so the second is ignored.
    if (navigation.isFocused()) navigation.push('GuideArticle', { articleId });
  };
}
