import {
  createCheckInFormSchema,
  getCheckInFormValues,
} from '@/domain/checkInForm';

const DATE_CONTEXT = { startDate: '2026-08-05', today: '2026-08-15' };

function parseForm(overrides) {
  return createCheckInFormSchema(DATE_CONTEXT).safeParse({
    ...getCheckInFormValues(undefined, DATE_CONTEXT),
    ...overrides,
  });
}

it.each([
  [{ watered: true, waterMl: ' 250 ml' }, { waterMl: 250 }],
  [{ watered: true, waterMl: '' }, { waterMl: null }],
  [{ fed: true, feedName: '  ' }, { feedName: null }],
  [{ flowersOpen: '' }, { flowersOpen: null }],
  [{ flowersOpen: '0' }, { flowersOpen: 0 }],
  [{ date: '2026-08-16' }, { date: '2026-08-16' }],
])('parses %j to %j', (overrides, expectedFields) => {
  expect(parseForm(overrides).data).toMatchObject(expectedFields);
});

it.each([
  ['waterMl', '500'],
  ['waterMl', 'lots'],
  ['feedName', 'Seaweed'],
  ['feedStrength', 'Half'],
])('parses the hidden %s "%s" to null', (field, text) => {
  const { data } = parseForm({ watered: false, fed: false, [field]: text });

  expect(data).toMatchObject({ [field]: null });
});

it.each([
  ['waterMl', '1,500', '“1,500” can be read two ways. Type 1500 or 1.5'],
  ['waterMl', '-1', 'Enter 0 or more'],
  ['flowersOpen', '2.5', 'Enter a whole number'],
  ['fruitSetCount', '-3', 'Enter 0 or more'],
  ['ripeningCount', 'some', 'Enter a number'],
  ['date', '2026-08-17', 'The date can’t be later than tomorrow'],
])('rejects the %s "%s"', (field, text, expectedMessage) => {
  const { error } = parseForm({ watered: true, [field]: text });

  expect(error.issues).toMatchObject([
    { path: [field], message: expectedMessage },
  ]);
});

it('defaults the date to a startDate that is after today', () => {
  const dateContext = { startDate: '2026-08-16', today: '2026-08-15' };

  expect(getCheckInFormValues(undefined, dateContext).date).toBe('2026-08-16');
});
