import type { Appearance, Coloring } from './appearance';

export interface WelcomeSubject {
  kind: 'welcome';
  cayenne: Appearance;
  jalapeno: Appearance;
  habanero: Appearance;
}

export interface PottedPlantSubject {
  kind: 'pottedPlant';
  /** Excludes the two cotyledons. */
  leafCount: number;
  leafLength: number;
  /** The tilt toward the camera in radians. At π / 2 the view is from above. */
  pitch: number;
  scale: number;
}

export interface BranchItem {
  /** The colors of a pod, or null for a flower. */
  coloring: Coloring | null;
  /** The frame spans -6 to 6 in x, and -4.5 to 4.5 in y. */
  position: [x: number, y: number, z: number];
  scale: number;
}

export interface BranchSubject {
  kind: 'branch';
  appearance: Appearance;
  items: BranchItem[];
}

type Subject =
  | { kind: 'cultivar'; appearance: Appearance }
  | { kind: 'ristra' | 'ristraSilhouette' }
  | WelcomeSubject
  | PottedPlantSubject
  | BranchSubject;

/** The message that Node sends to the page. */
export interface RenderRequest {
  subject: Subject;
  /** An integer from 1 to 2 ** 31 - 2. */
  seed: number;
  /** In pixels. */
  width: number;
}

/** One output file. */
export interface Artwork {
  /** Selects the artwork on the command line. */
  id: string;
  /** Relative to the project root. */
  outputPath: string;
  request: RenderRequest;
  encodeImage: (renderedPng: Buffer) => Promise<Buffer>;
}

declare global {
  interface Window {
    /** Defined by browser/entry.ts. Returns a PNG. */
    renderDataUrl: (request: RenderRequest) => string;
  }
}
