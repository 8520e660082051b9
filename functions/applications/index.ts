export { onApplicationCreated } from './onApplicationCreated';
export { onApplicantUpdated, onAppliedVacancyUpdated } from './refreshCopies';
