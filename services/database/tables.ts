import { checkInSchema, type CheckIn } from '@/domain/checkIn';
import { harvestSchema, type Harvest } from '@/domain/harvest';
import { photoSchema, type Photo } from '@/domain/photo';
import { plantSchema, type Plant } from '@/domain/plant';
import { stageChangeSchema, type StageChange } from '@/domain/stage';
import { Table } from './table';

export const plantTable = new Table<Plant>({
  name: 'plants',
  columns: Object.keys(plantSchema.shape),
  booleanColumns: ['archived'],
});

export const stageChangeTable = new Table<StageChange>({
  name: 'stageChanges',
  columns: Object.keys(stageChangeSchema.shape),
});

export const checkInTable = new Table<CheckIn>({
  name: 'checkIns',
  columns: Object.keys(checkInSchema.shape),
  booleanColumns: ['watered', 'fed'],
  jsonColumns: ['pestTags'],
});

export const photoTable = new Table<Photo>({
  name: 'photos',
  columns: Object.keys(photoSchema.shape),
});

export const harvestTable = new Table<Harvest>({
  name: 'harvests',
  columns: Object.keys(harvestSchema.shape),
});
