export { onApplicationCreated } from './onApplicationCreated';
export { onStageChanged } from './onStageChanged';
export { onApplicantUpdated, onAppliedVacancyUpdated } from './refreshCopies';
