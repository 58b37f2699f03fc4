import type { Group } from 'three';
import { SceneRandom } from '../models/random';
import type { RenderRequest } from '../renderRequest';
import { createCultivarModel } from '../scenes/cultivar';
import { createRistraModel } from '../scenes/ristra';
import { createSilhouette } from '../scenes/silhouette';
import { createWelcomeModel } from '../scenes/welcome';
import { createFittedCamera } from './fittedCamera';
import { renderPhoto } from './photo';
import { Studio } from './studio';

const studio = new Studio();

function renderSubject({
  subject,
  seed,
  width,
}: RenderRequest): HTMLCanvasElement {
  const random = new SceneRandom(seed);
  const renderCutout = (model: Group): HTMLCanvasElement =>
    studio.renderModel(model, createFittedCamera(model), width, width);

  switch (subject.kind) {
    case 'cultivar':
      return renderCutout(createCultivarModel(subject.appearance, random));
    case 'welcome':
      return renderCutout(createWelcomeModel(subject, random));
    case 'ristra':
      return renderCutout(createRistraModel(random));
    case 'ristraSilhouette':
      return renderCutout(createSilhouette(createRistraModel(random)));
    case 'pottedPlant':
    case 'branch':
      return renderPhoto(studio, subject, width, random);
  }
}

window.renderDataUrl = request => renderSubject(request).toDataURL('image/png');
