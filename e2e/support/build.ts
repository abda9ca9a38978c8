export { buildProduction as default } from '../../apps/server/test/productionBuild';
