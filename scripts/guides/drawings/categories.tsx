import type { ReactNode } from 'react';
import { Pot } from '../parts/containers';
import { FeedBottle } from '../parts/equipment';
import { FleaBeetle } from '../parts/insects';
import { Leaf, LEAF_AREA } from '../parts/Leaf';
import { GOLD, ORANGE, YOUNG_LEAF } from '../parts/palette';
import { FruitingPlant } from '../parts/plants';
import { Pod } from '../parts/Pod';
import { GroundShadow, Scatter } from '../parts/primitives';
import { Seed, Seedling } from '../parts/seedlings';
import { Drop, Flame, Magnifier } from '../parts/symbols';

export function Germination(): ReactNode {
  return (
    <>
      <GroundShadow rx={165} />
      <Pot x={236} y={366} scale={1.05}>
        <Seedling hasTrueLeaves scale={1.2} scaleX={1.1} />
      </Pot>
      <Pot x={96} y={366} scale={0.66}>
        <Seedling scale={1.1} />
      </Pot>
      <Seed x={326} y={350} rotation={60} scale={0.7} />
      <Seed x={358} y={354} rotation={-50} scale={0.55} />
    </>
  );
}

export function Feeding(): ReactNode {
  return (
    <>
      <GroundShadow rx={165} />
      <Pot x={156} y={366} scale={0.94}>
        <FruitingPlant scale={1.02} scaleX={1.08} />
      </Pot>
      <FeedBottle x={306} y={364} scale={0.76} />
      <Drop x={326} y={130} scale={0.9} />
    </>
  );
}

export function Pests(): ReactNode {
  const holes = (
    <Scatter area={{ ...LEAF_AREA, radiusX: 88 }} count={7}>
      <ellipse rx={15} ry={12} />
    </Scatter>
  );
  return (
    <>
      <Pod x={322} y={84} rotation={58} scale={0.54} />
      <Leaf x={166} y={340} rotation={-16} scale={1.06} holes={holes} />
      <Magnifier x={270}>
        <FleaBeetle rotation={28} />
      </Magnifier>
    </>
  );
}

export function Scoville(): ReactNode {
  return (
    <>
      <Flame x={204} y={270} scale={2.5} palette={GOLD} scaleX={1.1} />
      <Pod
        x={112}
        y={200}
        rotation={20}
        scale={0.76}
        shape="bullet"
        palette={YOUNG_LEAF}
      />
      <Pod
        x={296}
        y={226}
        rotation={-16}
        scale={0.82}
        shape="lantern"
        palette={ORANGE}
      />
      <Pod x={204} y={168} rotation={-6} scale={0.84} />
    </>
  );
}
