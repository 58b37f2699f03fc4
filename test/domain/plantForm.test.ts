import {
  createPlantFormSchema,
  getNewPlantFormValues,
  getPlantFormValues,
} from '@/domain/plantForm';
import { buildPlantInput } from '@/test/support/builders';

const TODAY = '2026-08-15';

function parseNewPlant(overrides) {
  return createPlantFormSchema(TODAY, null).safeParse({
    ...getNewPlantFormValues('cayenne', TODAY),
    ...overrides,
  });
}

it('prefills the names from cultivarId', () => {
  expect(getNewPlantFormValues('jalapeno', TODAY)).toMatchObject({
    cultivarName: 'Jalapeño',
    nickname: 'Jalapeño',
  });
});

it.each([
  [' JALAPENO ', 'jalapeno', null],
  ['bishop’s crown', 'bishops-crown', null],
  ['Jalapeño cross', null, 'Jalapeño cross'],
  ['Πιπεριά Ñora 🌶', null, 'Πιπεριά Ñora 🌶'],
])('resolves %j to cultivarId %j', (cultivarName, cultivarId, cultivarText) => {
  expect(parseNewPlant({ cultivarName }).data).toMatchObject({
    cultivarId,
    cultivarText,
  });
});

it.each([
  ['other', 'Rockwool', 'Rockwool'],
  ['other', ' ', null],
  ['coco', 'Rockwool', null],
])(
  'with medium %s stores mediumOther %j as %j',
  (medium, mediumOther, expected) => {
    expect(parseNewPlant({ medium, mediumOther }).data.mediumOther).toBe(
      expected
    );
  }
);

it.each([
  ['cultivarName', 'Choose or type a cultivar', ' '],
  ['nickname', 'Enter a nickname', ' '],
  ['nickname', 'Use at most 40 characters', 'x'.repeat(41)],
  ['location', 'Use at most 60 characters', 'x'.repeat(61)],
  ['notes', 'Use at most 2,000 characters', 'x'.repeat(2001)],
  ['startDate', 'The date can’t be later than tomorrow', '2026-08-17'],
])('rejects %s with %j', (field, message, value) => {
  expect(parseNewPlant({ [field]: value }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it.each(['', '0', '2.5', '101'])('rejects the quantity %j', quantity => {
  expect(parseNewPlant({ quantity }).error.issues).toMatchObject([
    { path: ['quantity'], message: 'Enter a whole number from 1 to 100' },
  ]);
});

it.each([
  { cultivarId: 'carolina-reaper' },
  { cultivarId: 'added-in-a-later-version' },
  { cultivarId: null, cultivarText: 'Oaxaca market chile' },
  { medium: 'other', mediumOther: 'Rockwool' },
])('keeps every field of an unedited plant with %j', overrides => {
  const plant = buildPlantInput(overrides);
  const schema = createPlantFormSchema(TODAY, plant.cultivarId);

  expect(schema.parse(getPlantFormValues(plant))).toEqual({
    ...plant,
    quantity: 1,
  });
});
