import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { groupByKey } from '@galpi/mobile/src/domain/collections';
import { BACKEND_CONFIG, BASE_PORT } from '../../e2e/support/environment';
import { exportPreview, servePreview } from '../../e2e/support/preview';
import { assertPortsAreFree, PrerequisiteError, runScript } from '../runner/prerequisites';
import { createSampleProfile, runScene } from './runScene';
import { accountScenes } from './scenes/accountScenes';
import { exportScenes } from './scenes/exportScenes';
import { libraryScenes } from './scenes/libraryScenes';
import { practiceScenes } from './scenes/practiceScenes';
import { readerScenes } from './scenes/readerScenes';
import { transientScenes } from './scenes/transientScenes';
import { VARIANTS } from './variants';

const EXPORT_DIRECTORY = resolve(__dirname, '../.data/screenshots/preview');
const SCENES = [
  ...libraryScenes,
  ...readerScenes,
  ...exportScenes,
  ...practiceScenes,
  ...accountScenes,
  ...transientScenes,
];

const { values: options } = parseArgs({
  options: {
    /** Regular expressions over the names. */
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    'pixel-ratio': { type: 'string', default: '1' },
    /** Keeps the export and the loaded sample library of the previous run. */
    'reuse-build': { type: 'boolean', default: false },
  },
});

function filterByName<Item extends { name: string }>(items: readonly Item[], pattern: string): Item[] {
  const matches = items.filter(({ name }) => new RegExp(pattern).test(name));
  if (matches.length > 0) return matches;
  throw new PrerequisiteError(`"${pattern}" matches none of: ${items.map(({ name }) => name).join(', ')}`);
}

runScript(async () => {
  const scenes = filterByName(SCENES, options.scene);
  const variantsByLanguage = groupByKey(filterByName(VARIANTS, options.variant), (variant) => variant.language);
  await assertPortsAreFree([BASE_PORT, BACKEND_CONFIG.apiPort]);
  if (!options['reuse-build']) {
    console.log('Exporting the preview');
    await exportPreview(EXPORT_DIRECTORY);
  }
  const server = await servePreview(EXPORT_DIRECTORY);
  try {
    if (!options['reuse-build']) await createSampleProfile();
    for (const scene of scenes) {
      for (const [language, variants] of variantsByLanguage) {
        console.log(`Capturing ${scene.name} (${language})`);
        await runScene(scene, { language, variants, pixelRatio: Number(options['pixel-ratio']) }).catch((error) => {
          console.error(error);
          process.exitCode = 1;
        });
      }
    }
  } finally {
    server.close();
  }
});
