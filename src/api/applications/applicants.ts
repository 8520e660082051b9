import {
  applicantCountsSchema,
  type ApplicantCounts,
} from '@garaa/domain/applications/applicantCounts';
import { applicationSchema, type Application } from '@garaa/domain/applications/application';
import type { Stage } from '@garaa/domain/applications/stages';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import type { FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { watchDocument, watchDocuments, type Watch } from '../core/watch';

const MAX_COUNTED_VACANCY_COUNT = 300;
const MAX_INTERVIEW_COUNT = 50;

export interface ApplicantFilter {
  companyId: string;
  vacancyId: string;
  stage: Stage | null;
}

function buildCompanyQuery({ firestore }: FirebaseHandles, companyId: string): Query {
  return query(collection(firestore, 'applications'), where('companyId', '==', companyId));
}

function getCountsCollection(firebase: FirebaseHandles, companyId: string): CollectionReference {
  return collection(firebase.firestore, 'companies', companyId, 'applicantCounts');
}

export function fetchApplicants(
  firebase: FirebaseHandles,
  { companyId, vacancyId, stage }: ApplicantFilter,
  cursor: PageCursor | null,
): Promise<Page<Application>> {
  const everyone = query(
    buildCompanyQuery(firebase, companyId),
    where('vacancyId', '==', vacancyId),
  );
  const source = stage ? query(everyone, where('stage', '==', stage)) : everyone;
  return fetchPage(source, applicationSchema, { orderField: 'createdAt', cursor });
}

export function watchApplication(
  { firestore }: FirebaseHandles,
  applicationId: string,
): Watch<Application | null> {
  return watchDocument(doc(firestore, 'applications', applicationId), applicationSchema);
}

export function watchVacancyCounts(
  firebase: FirebaseHandles,
  companyId: string,
  vacancyId: string,
): Watch<ApplicantCounts | null> {
  return watchDocument(
    doc(getCountsCollection(firebase, companyId), vacancyId),
    applicantCountsSchema,
  );
}

/** The counts of the company's most recently active vacancies. */
export function watchCompanyCounts(
  firebase: FirebaseHandles,
  companyId: string,
): Watch<ApplicantCounts[]> {
  return watchDocuments(
    query(
      getCountsCollection(firebase, companyId),
      orderBy('updatedAt', 'desc'),
      limit(MAX_COUNTED_VACANCY_COUNT),
    ),
    applicantCountsSchema,
  );
}

export function watchInterviews(
  firebase: FirebaseHandles,
  companyId: string,
  fromMs: number,
): Watch<Application[]> {
  return watchDocuments(
    query(
      buildCompanyQuery(firebase, companyId),
      where('stage', '==', 'interview'),
      where('interview.startsAt', '>=', fromMs),
      orderBy('interview.startsAt'),
      limit(MAX_INTERVIEW_COUNT),
    ),
    applicationSchema,
  );
}
