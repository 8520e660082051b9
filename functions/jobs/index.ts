export { rebuildVacancyIndexHourly } from './rebuildVacancyIndex';
