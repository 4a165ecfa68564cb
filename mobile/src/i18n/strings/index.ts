export { common } from './common';
export { templateLabels } from './templateLabels';
