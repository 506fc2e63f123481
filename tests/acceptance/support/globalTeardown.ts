export { removeDevServer as default } from '../../../scripts/devServer';
