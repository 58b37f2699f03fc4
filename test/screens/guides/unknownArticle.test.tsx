import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { RootNavigator } from '@/navigation/RootNavigator';
import { advanceTime, pressControl } from '@/test/support/renderApp';

// No control links to an unknown article, so the navigator starts on its route.
beforeEach(async () => {
  const routes = [{ name: 'GuideArticle', params: { articleId: 'earwigs' } }];
  render(
    <NavigationContainer initialState={{ routes }}>
      <RootNavigator />
    </NavigationContainer>
  );
  await advanceTime();
});

describe('an unknown articleId', () => {
  it('shows an explanation', () => {
    expect(screen.getByText('No guide for this one')).toBeOnTheScreen();
  });

  it('leads to the pest pictures', async () => {
    await pressControl('Browse pests');

    expect(screen.getByRole('button', { name: /^Aphids, / })).toBeOnTheScreen();
  });
});
