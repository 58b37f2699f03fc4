import { formatCare } from '@/domain/care';
import { buildCheckInInput } from '@/test/support/builders';

it.each([
  [{ watered: false }, 'Not watered · Not fed'],
  [{ fed: true }, 'Watered · Fed'],
  [{ waterMl: 0 }, '0 ml · Not fed'],
  [{ fed: true, feedStrength: 'EC 1.8' }, 'Watered · Fed, EC 1.8'],
  [
    { waterMl: 1500, fed: true, feedName: 'Tomato feed', feedStrength: 'half' },
    '1,500 ml · Tomato feed, half',
  ],
])('formats the care %j as "%s"', (overrides, expectedText) => {
  expect(formatCare(buildCheckInInput(overrides))).toBe(expectedText);
});
