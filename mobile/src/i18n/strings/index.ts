export { account } from './account';
export { common } from './common';
export { library } from './library';
export { pane } from './pane';
export { pdfImport } from './pdfImport';
export { reader } from './reader';
export { settings } from './settings';
export { templateLabels } from './templateLabels';
