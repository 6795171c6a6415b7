export { convertWithin, type Allowance } from './allowance';
export { batchRequestFor, MAX_BATCH_FILES, type BatchLimit, type BatchRecipe } from './batch-recipe';
export { forecastBatch, type BatchForecast } from './forecast';
export { mapSideBySide } from './lanes';
export { runBatch } from './run-batch';
