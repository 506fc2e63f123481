export { buildDevServer as default } from '../../../scripts/devServer';
