export { buildSampleMarket, SAMPLE_SEED, type SampleOptions } from './build';
export { ensureSampleMarket } from './daily-file';
export { sampleMenu } from './menu';
export { sampleStores, type SampleStore } from './stores';
