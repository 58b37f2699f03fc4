import { z } from 'zod';
import { countDaysBetween, getLaterDate, type IsoDate } from '@/utils/isoDate';
import { capitalizeText } from '@/utils/text';
import { idSchema, isoDateSchema, type DateContext } from './fields';

/** The stages of one season, in order. */
export const GROWTH_STAGES = [
  'seed',
  'germinating',
  'seedling',
  'vegetative',
  'flowering',
  'fruiting',
  'ripening',
  'harvested',
] as const;
export const STAGES = [...GROWTH_STAGES, 'dormant'] as const;

export const stageSchema = z.enum(STAGES);
export type Stage = z.infer<typeof stageSchema>;

export const stageChangeSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  from: stageSchema.nullable(),
  to: stageSchema,
  date: isoDateSchema,
});
export type StageChange = z.infer<typeof stageChangeSchema>;

export interface StageHistoryEntry extends StageChange {
  /** True for the change that was written with the plant. It cannot be deleted. */
  isInitial: boolean;
}

export interface StagePeriod {
  change: StageHistoryEntry;
  dayCount: number;
}

export function getStageLabel(stage: Stage): string {
  return capitalizeText(stage);
}

function isEarlyStage(stage: Stage): boolean {
  return stage === 'seed' || stage === 'germinating' || stage === 'seedling';
}

export function getInitialStageDate(
  stage: Stage,
  { startDate, today }: DateContext
): IsoDate {
  return isEarlyStage(stage) ? startDate : getLaterDate(startDate, today);
}

/** Returns whether `change` moves when the plant's `startDate` is edited. */
export function isTiedToStartDate(
  change: StageChange,
  startDate: IsoDate
): boolean {
  return (
    change.from === null && isEarlyStage(change.to) && change.date === startDate
  );
}

/** Returns the duration of each entry of `history`. The last one ends `today`. */
export function getStagePeriods(
  history: readonly StageHistoryEntry[],
  today: IsoDate
): StagePeriod[] {
  return history.map((change, index) => {
    const endDate = history[index + 1]?.date ?? today;
    return {
      change,
      dayCount: Math.max(0, countDaysBetween(change.date, endDate)),
    };
  });
}

/** Returns the stages that the step bar shows around `stage`, in order. */
export function getStageSequence(stage: Stage): readonly Stage[] {
  if (stage === 'harvested') return STAGES;
  if (stage !== 'dormant') return GROWTH_STAGES;
  return [
    'dormant',
    ...GROWTH_STAGES.slice(GROWTH_STAGES.indexOf('vegetative')),
  ];
}

/** `startDate` is the sowing date only when this is true of the first stage. */
export function isSowingStage(stage: Stage | undefined): boolean {
  return stage === 'seed' || stage === 'germinating';
}

/** `history` is in date order. Returns null before its first entry. */
export function findStageOnDate(
  history: readonly StageChange[],
  date: IsoDate
): Stage | null {
  return history.findLast(change => change.date <= date)?.to ?? null;
}
