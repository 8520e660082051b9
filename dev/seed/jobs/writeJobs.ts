import type { Company } from '@garaa/domain/companies/company';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/core/admin';

const BATCH_SIZE = 400;

export async function writeCompany({ id, ...company }: Company): Promise<void> {
  await firestore
    .doc(`companies/${id}`)
    .set({ ...company, createdAt: Timestamp.fromMillis(company.createdAt) });
}

export async function writeVacancies(vacancies: Vacancy[]): Promise<void> {
  for (let start = 0; start < vacancies.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { id, ...vacancy } of vacancies.slice(start, start + BATCH_SIZE)) {
      const { deadlineEndsAt, createdAt, updatedAt } = vacancy;
      batch.set(firestore.doc(`vacancies/${id}`), {
        ...vacancy,
        deadlineEndsAt: deadlineEndsAt === null ? null : Timestamp.fromMillis(deadlineEndsAt),
        createdAt: Timestamp.fromMillis(createdAt),
        updatedAt: Timestamp.fromMillis(updatedAt),
      });
    }
    await batch.commit();
  }
}
