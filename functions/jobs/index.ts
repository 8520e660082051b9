export { rebuildVacancyIndexHourly } from './rebuildVacancyIndex';
export { onVacancyCreated } from './sendJobAlerts';
