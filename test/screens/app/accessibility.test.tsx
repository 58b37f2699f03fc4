import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import {
  createGeneratedJournal,
  openScreen,
  OVERLAY_PATHS,
  SCREEN_PATHS,
} from '@/test/support/screenPaths';

let journal;

beforeAll(async () => {
  journal = await createGeneratedJournal('sample');
});

function isControl({ type, props }) {
  // Pressable gives its host view `onClick`.
  return (
    typeof type === 'string' &&
    Boolean(
      props.onClick ||
      props.onPress ||
      props.onChangeText ||
      props.onAccessibilityAction
    )
  );
}

function describeControl({ type, props }) {
  return {
    role:
      props.role ??
      props.accessibilityRole ??
      (type === 'TextInput' && 'textbox'),
    label:
      props['aria-label'] ??
      props.accessibilityLabel ??
      (type === 'Text' && props.children),
  };
}

it.each([...SCREEN_PATHS, ...OVERLAY_PATHS])(
  'exposes every control of %s to screen readers',
  async (_, labels) => {
    await openScreen(journal.adapters, labels);

    const controls = screen.root
      .findAll(isControl)
      .filter(control => !isHiddenFromAccessibility(control))
      .map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  }
);
