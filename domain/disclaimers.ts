export const HEAT_RATING_DISCLAIMER =
  'Heat ratings are your private sensory notes. They are not health or food-safety advice.';

export const VARIABILITY_DISCLAIMER =
  'Heat and looks vary with source, genetics, ripeness, weather and growing conditions.';

export const HOBBY_DISCLAIMER =
  'Ristra is meant for hobby growing and personal records.';
