import { formatCount, formatNumber, NO_VALUE } from '@/utils/numberFormat';
import type { Cultivar, PodShape } from './cultivar';

const POD_SHAPE_LABELS: Record<PodShape, string> = {
  bell: 'Blocky',
  horn: 'Tapered',
  cayenne: 'Slender',
  bullet: 'Bullet',
  cone: 'Cone',
  heart: 'Heart',
  round: 'Round',
  bird: 'Slim',
  lobed: 'Lobed',
  lantern: 'Lantern',
  bonnet: 'Bonnet',
  winged: 'Winged',
  naga: 'Pointed',
  scorpion: 'Squat',
};

const MATURITY_NOTE =
  'Days to maturity are approximate and count from transplant.';
const UNRIPE_HARVEST_NOTE =
  'For this species they often mean the first unripe pods, and full colour can take 20–30 days more.';

export function formatMaturity({ daysToMaturity }: Cultivar): string {
  return daysToMaturity === null
    ? NO_VALUE
    : `About ${formatCount(daysToMaturity, 'day')}`;
}

export function getMaturityNote({ species }: Cultivar): string {
  return species === 'annuum'
    ? `${MATURITY_NOTE} ${UNRIPE_HARVEST_NOTE}`
    : MATURITY_NOTE;
}

export function formatPod({ podShape, podLengthCm }: Cultivar): string {
  return `${POD_SHAPE_LABELS[podShape]}, about ${formatNumber(podLengthCm)}\u00a0cm`;
}
